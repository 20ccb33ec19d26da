import {randomUUID} from 'node:crypto';
import {
  compactLead,
  FORMAT_VERSION,
  getMediaIds,
  getOperationLeadIds,
  getPendingAssigneeId,
  markMediaUploaded,
} from '@fairjot/domain';
import express from 'express';
import {createFakeState} from './createFakeState.js';

export function sendError(response, status, code) {
  response.status(status).json({error: {code, message: code, requestId: randomUUID()}});
}

/** The routes that sync uses. `fake` holds the current `state` and `switches`. */
export function createRouter(fake) {
  const router = express.Router();
  const findMember = predicate => fake.state.snapshot.members.find(predicate);
  const getFileUrl = id => `${fake.apiUrl}/media/files/${id}`;

  function sendTokens(response, member) {
    if (!member?.active) {
      return sendError(response, 401, member ? 'MEMBER_REMOVED' : 'SESSION_EXPIRED');
    }
    return response.json({memberId: member.id, ...fake.issueTokens(member.id)});
  }

  router.get('/health', (request, response) => response.json({status: 'ok'}));
  router.get('/server', (request, response) =>
    response.json({product: 'fairjot', formatVersion: FORMAT_VERSION}),
  );
  router.post('/auth/register', ({body}, response) => {
    const {snapshot, addMember} = fake.state;
    if (findMember(member => member.email === body.email)) {
      return sendError(response, 409, 'EMAIL_TAKEN');
    }
    if (body.companyName) {
      // The fake holds one team, so a new one replaces it.
      fake.state = createFakeState();
      fake.state.snapshot.team.name = body.companyName;
      Object.assign(fake.state.snapshot, {members: [], events: []});
      return sendTokens(response, fake.state.addMember(body, 'admin'));
    }
    return body.inviteCode === snapshot.team.inviteCode
      ? sendTokens(response, addMember(body, 'member'))
      : sendError(response, 400, 'INVITE_CODE_INVALID');
  });
  router.post('/auth/login', ({body}, response) =>
    sendTokens(
      response,
      findMember(member => member.email === body.email),
    ),
  );
  router.post('/auth/refresh', ({body}, response) =>
    sendTokens(
      response,
      findMember(member => member.id === body.refreshToken),
    ),
  );
  router.post('/auth/logout', (request, response) => response.sendStatus(204));
  router.get('/media/files/:token', ({params}, response) => {
    const {buffer, mimetype} = fake.state.filesById.get(params.token);
    response.type(mimetype).end(buffer);
  });

  router.use((request, response, next) => {
    const memberId = fake.memberIdsByAccessToken.get(request.get('authorization').split(' ')[1]);
    request.member = findMember(member => member.id === memberId);
    return request.member?.active
      ? next()
      : sendError(response, 401, request.member ? 'MEMBER_REMOVED' : 'ACCESS_TOKEN_INVALID');
  });

  router.get('/team', (request, response) => response.json(fake.state.snapshot));
  router.get('/leads', ({query}, response) =>
    fake.state.snapshot.events.some(event => event.id === query.eventId)
      ? response.json(fake.state.readPage(query.eventId, query.since))
      : sendError(response, 404, 'NOT_FOUND'),
  );

  router.get('/events/:id/attendees', ({params, query}, response) => {
    const {snapshot, attendeesByEventId, pageSize} = fake.state;
    const list = snapshot.attendeeLists.find(({eventId}) => eventId === params.id);
    const allAttendees = attendeesByEventId.get(params.id) ?? [];
    const startIndex = allAttendees.findIndex(({id}) => id === query.cursor) + 1;
    const attendees = allAttendees.slice(startIndex, startIndex + pageSize);
    const nextCursor = startIndex + pageSize < allAttendees.length ? attendees.at(-1).id : null;
    response.json({revision: list?.revision ?? null, attendees, nextCursor});
  });

  router.get('/follow-up-events', ({member}, response) => {
    const eventIds = [...fake.state.leadsById.values()]
      .filter(lead => getPendingAssigneeId(lead) === member.id)
      .map(lead => lead.eventId);
    response.json({eventIds: [...new Set(eventIds)]});
  });

  router.post('/sync', ({body: {deviceId, items}, member}, response) => {
    const {applyItem, getLead, getSurvivor} = fake.state;
    const timestamp = new Date().toISOString();
    const context = {memberId: member.id, isAdmin: member.role === 'admin', deviceId, timestamp};
    const results = items.map(item => applyItem(item, context));
    const leads = items.flatMap(getOperationLeadIds).flatMap(id => [getLead(id), getSurvivor(id)]);
    response.json({results, leads: [...new Set(leads.filter(Boolean))].map(compactLead)});
  });

  router.post('/media', ({body: {id, leadId}, files: [file]}, response) => {
    const lead = fake.state.getSurvivor(leadId);
    if (fake.state.droppedUploadIds.has(id)) {
      return response.socket.destroy();
    }
    if (leadId && !lead) {
      return sendError(response, 404, 'NOT_FOUND');
    }
    if (lead && !getMediaIds(lead).includes(id)) {
      return response.json({id, url: null});
    }
    if (file.size === 0) {
      return sendError(response, 422, 'FILE_CORRUPT');
    }
    fake.state.filesById.set(id, file);
    if (lead) {
      fake.state.writeLead(markMediaUploaded(lead, id));
    }
    return response.json({id, url: getFileUrl(id)});
  });

  router.get('/media/missing', (request, response) => {
    const {leadsById, filesById} = fake.state;
    const items = [...leadsById.values()].flatMap(lead =>
      (lead.uploadedMediaIds ?? [])
        .filter(id => !filesById.has(id))
        .map(id => ({
          id,
          kind: lead.attachments.find(attachment => attachment.id === id)?.kind ?? 'card',
          leadId: lead.id,
        })),
    );
    response.json({items, hasMore: false});
  });

  router.post('/media/urls', ({body}, response) => {
    const items = body.items.filter(item => fake.state.filesById.has(item.id));
    response.json({urls: items.map(item => ({...item, url: getFileUrl(item.id)}))});
  });

  return router;
}
