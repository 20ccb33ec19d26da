import {randomUUID} from 'node:crypto';
import {compactLead} from '@fairjot/domain';
import {Team} from '../../../src/models/index.js';
import {buildEventInput} from '../../support/factories.js';
import {saveLead} from '../../support/leads.js';

/** The other team has not been restored. recovery.test.js covers one that has. */
async function prepareRequest(team, path, body) {
  await Team.update({restoreId: randomUUID()}, {where: {id: team.id}});
  return {send: api => api.post(path).send({restoreId: null, ...body}), otherTeamStatus: 409};
}

export default {
  async compareLeadVersions({team, member, event, marker}) {
    const {id, version} = await saveLead(member, event, {lastName: marker});
    return prepareRequest(team, '/recovery/versions', {leads: [{id, version}]});
  },
  async recoverLeads({team, member, event, marker}) {
    const lead = await saveLead(member, event, {lastName: marker});
    return prepareRequest(team, '/recovery/leads', {leads: [compactLead({...lead, city: 'Köln'})]});
  },
  recoverEvent({team}) {
    const event = buildEventInput({id: randomUUID(), archived: false});
    return prepareRequest(team, '/recovery/events', {event, questions: [], targets: []});
  },
  recoverAttendeeErasure: ({team, event}) =>
    prepareRequest(team, '/recovery/attendee-erasures', {
      attendeeErasure: {eventId: event.id, attendeeIds: [], receivedUntil: null},
    }),
  recoverOptOuts: ({team}) => prepareRequest(team, '/recovery/opt-outs', {optOuts: []}),
};
