import {randomUUID} from 'node:crypto';
import {expandLead, FORMAT_VERSION, LIMITS} from '@fairjot/domain';

export const EVENT_TIME_ZONE = 'Europe/Berlin';
export const TEST_PASSWORD = 'fairjot-demo';

async function sendRequest({apiUrl, accessToken}, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const url = new URL(apiUrl + path);
  url.searchParams.set('formatVersion', FORMAT_VERSION);
  const response = await fetch(url, {
    method,
    headers: {
      'Team-Revision': '*',
      ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      ...(isJson && {'Content-Type': 'application/json'}),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    const error = new Error(`${method} ${path} answered ${response.status}: ${text}`);
    throw Object.assign(error, {status: response.status});
  }
  return text === '' ? null : JSON.parse(text);
}

/** `overrides` sets `version` or `createdAt`. */
export function createOperation(op, leadId, payload = {}, overrides = {}) {
  const createdAt = new Date().toISOString();
  return {id: randomUUID(), op, leadId, version: 0, createdAt, payload, ...overrides};
}

/** Returns the payload of a `mail.send` operation with a fixed text. */
export function createMailPayload(template, toEmail, materialIds = []) {
  return {
    mailId: randomUUID(),
    templateId: template.id,
    templateName: template.name,
    materialIds,
    toEmail,
    subject: template.subject,
    body: 'Hello',
  };
}

/** Arranges data through the public API, as one member on one device. Rejects on any refusal. */
export function createApiClient({apiUrl, accessToken}) {
  const deviceId = randomUUID();
  const createSender = method => (path, body) =>
    sendRequest({apiUrl, accessToken}, method, path, body);

  const client = {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),

    /** Takes any number of operations, and returns the leads that they touched. */
    async sync(operations) {
      const leadsById = new Map();
      let index = 0;
      while (index < operations.length) {
        const items = operations.slice(index, index + LIMITS.operationsPerBatch);
        const {results, leads} = await client.post('/sync', {deviceId, items});
        const rejection = results.find(result => result.status === 'rejected');
        if (rejection) {
          throw new Error(`POST /sync rejected an operation: ${JSON.stringify(rejection)}`);
        }
        leads.forEach(lead => leadsById.set(lead.id, expandLead(lead)));
        index += results.length;
      }
      return [...leadsById.values()];
    },

    /** Applies one operation to the given version of a lead, and returns the new version. */
    async applyOperation(lead, op, payload) {
      const operation = createOperation(op, lead.id, payload, {version: lead.version});
      const [changedLead] = await client.sync([operation]);
      return changedLead;
    },

    /** `cardImage` is the content of a JPEG file. `createdAt` is the capture time. */
    async createLead({eventId, cardImage, createdAt = new Date().toISOString(), ...fields}) {
      const cardImageId = cardImage ? randomUUID() : null;
      const payload = {eventId, cardImageId, fields: {isReviewed: true, ...fields}};
      const operation = createOperation('lead.create', randomUUID(), payload, {createdAt});
      const [lead] = await client.sync([operation]);
      if (cardImage) {
        await client.uploadMedia({
          id: cardImageId,
          kind: 'card',
          leadId: lead.id,
          content: cardImage,
        });
      }
      return lead;
    },

    /** `details` holds what the kind requires, such as a voice memo's `durationSec`. */
    async addAttachment(lead, {kind, content, ...details}) {
      const attachmentId = randomUUID();
      const payload = {attachmentId, kind, ...details};
      const changedLead = await client.applyOperation(lead, 'attachment.add', payload);
      await client.uploadMedia({id: attachmentId, kind, leadId: lead.id, content});
      return changedLead;
    },

    /** Returns the media id. */
    async uploadMedia({id = randomUUID(), kind, leadId, content, fileName = kind}) {
      const form = new FormData();
      form.append('id', id);
      form.append('kind', kind);
      if (leadId) {
        form.append('leadId', leadId);
      }
      form.append('file', new Blob([content]), fileName);
      await client.post('/media', form);
      return id;
    },

    /** Takes either a link's `url` or a PDF's `content`. */
    async createMaterial({title, url, content}) {
      const id = randomUUID();
      const source = content
        ? {kind: 'document', mediaId: await client.uploadMedia({kind: 'document', content})}
        : {kind: 'link', url};
      const {materials} = await client.put(`/materials/${id}`, {title, ...source});
      return materials.find(material => material.id === id);
    },

    /** Imports every row of a CSV or Excel file's `content`, and returns the report. */
    importAttendees(eventId, content) {
      const form = new FormData();
      form.append('options', JSON.stringify({keepsAllRows: true}));
      form.append('file', new Blob([content]), 'list');
      return client.post(`/events/${eventId}/attendees`, form);
    },

    async createEvent(values) {
      const id = randomUUID();
      const {events} = await client.put(`/events/${id}`, {timeZone: EVENT_TIME_ZONE, ...values});
      return events.find(event => event.id === id);
    },

    /** Includes deleted leads and tombstones. */
    async listLeads(eventId) {
      const leads = [];
      let page = {hasMore: true};
      while (page.hasMore) {
        const query = new URLSearchParams({eventId, ...(page.cursor && {since: page.cursor})});
        page = await client.get(`/leads?${query}`);
        leads.push(...page.leads.map(expandLead));
      }
      return leads;
    },
  };
  return client;
}

async function startSession(apiUrl, path, {email, password = TEST_PASSWORD, ...values}) {
  const tokens = await sendRequest({apiUrl}, 'POST', path, {email, password, ...values});
  const api = createApiClient({apiUrl, accessToken: tokens.accessToken});
  return {id: tokens.memberId, email, password, displayName: values.displayName, tokens, api};
}

/** Takes a `displayName`, and a `companyName` or an `inviteCode`. The email defaults to a new one. */
export function registerMember(apiUrl, values) {
  const email = `member-${randomUUID().slice(0, 8)}@fairjot.example`;
  return startSession(apiUrl, '/auth/register', {email, language: 'en', ...values});
}

export function logInMember(apiUrl, credentials) {
  return startSession(apiUrl, '/auth/login', credentials);
}
