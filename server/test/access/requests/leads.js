import {randomUUID} from 'node:crypto';
import {readMedia} from '../../../src/services/media/mediaReader.js';
import {
  createLeadOperation,
  createMailOperation,
  createNoteOperation,
  createOperation,
  saveLead,
} from '../../support/leads.js';
import {addAttachment, addPhoto, deleteMediaFile, JPEG} from '../../support/media.js';

export default {
  async searchLeads({member, event, marker}) {
    const email = 'alex@probe.example';
    await saveLead(member, event, {lastName: marker, email});
    return {send: api => api.post('/lead-search').send({email}), otherTeamStatus: 200};
  },
  async searchEncounters({member, event}) {
    const body = {email: 'alex@probe.example', eventId: randomUUID()};
    await saveLead(member, event, {lastName: 'Probe', email: body.email});
    return {
      send: api => api.post('/encounter-search').send(body),
      otherTeamStatus: 200,
      secrets: [event.id],
    };
  },
  async pushOperations({member, event, marker}) {
    const lead = await saveLead(member, event, {lastName: marker});
    const createDuplicate = {...createLeadOperation(event), leadId: lead.id};
    const items = [
      createLeadOperation(event),
      createDuplicate,
      createOperation('lead.update', lead.id, {fields: {company: 'Changed'}}),
      createNoteOperation(lead.id),
      createMailOperation(lead.id),
      createOperation('lead.delete', lead.id),
    ];
    // A batch succeeds even when each of its items is rejected.
    return {
      send: api => api.post('/sync').send({deviceId: randomUUID(), items}),
      otherTeamStatus: 200,
    };
  },
  async pullLeads({member, event, marker}) {
    await saveLead(member, event, {lastName: marker});
    return {send: api => api.get('/leads').query({eventId: event.id})};
  },
  async listFollowUpEvents({member, event, marker}) {
    await saveLead(member, event, {lastName: marker, assigneeId: member.id});
    return {send: api => api.get('/follow-up-events'), otherTeamStatus: 200, secrets: [event.id]};
  },
  async eraseLead({member, event, marker}) {
    const lead = await saveLead(member, event, {lastName: marker});
    return {send: api => api.post(`/leads/${lead.id}/erasure`)};
  },

  async uploadMedia({member, event}) {
    const fields = await addAttachment(member, await saveLead(member, event));
    return {send: api => api.post('/media').field(fields).attach('file', JPEG, 'photo.jpg')};
  },
  async listMissingMedia({member, event}) {
    const id = await addPhoto(member, await saveLead(member, event));
    await deleteMediaFile(member.teamId, id);
    await readMedia(member.teamId, id);
    return {send: api => api.get('/media/missing'), otherTeamStatus: 200, secrets: [id]};
  },
  async createMediaUrls({member, event}) {
    const id = await addPhoto(member, await saveLead(member, event));
    return {
      send: api => api.post('/media/urls').send({items: [{id, variant: 'original'}]}),
      otherTeamStatus: 200,
      secrets: [id],
    };
  },
};
