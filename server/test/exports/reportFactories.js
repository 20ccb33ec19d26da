import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {createLead} from '@fairjot/domain';
import sharp from 'sharp';

export const MEMBER = {id: randomUUID(), displayName: 'Robin Beispiel', active: true};
export const CAPTURED_AT = '2027-04-05T22:30:00.000Z';

export function buildLead(attributes = {}) {
  const lead = createLead({
    id: randomUUID(),
    eventId: randomUUID(),
    ownerId: MEMBER.id,
    createdAt: CAPTURED_AT,
  });
  return {...lead, firstName: 'Alex', lastName: 'Probe', isReviewed: true, ...attributes};
}

export function buildAnswer(questionId, questionText, questionType, value) {
  return {questionId, questionText, questionType, value, answeredBy: MEMBER.id, at: CAPTURED_AT};
}

export function buildNote(attributes) {
  const note = {id: randomUUID(), text: '', authorId: MEMBER.id};
  return {...note, createdAt: CAPTURED_AT, ...attributes};
}

export function buildAttachment(kind, attributes) {
  return {id: randomUUID(), kind, createdBy: MEMBER.id, createdAt: CAPTURED_AT, ...attributes};
}

export function buildSignature() {
  return buildAttachment('signature', {
    signedAt: CAPTURED_AT,
    signerName: 'Alex Probe',
    consentTextSnapshot: 'I agree to be contacted.',
  });
}

export function buildMail(attributes) {
  return {
    id: randomUUID(),
    materialIds: [],
    toEmail: 'alex@probe.example',
    subject: 'Our catalog',
    body: 'Thank you for your visit.',
    status: 'sent',
    sentAt: CAPTURED_AT,
    sentBy: MEMBER.id,
    createdAt: CAPTURED_AT,
    ...attributes,
  };
}

export function createImage(background = 'navy') {
  return sharp({create: {width: 170, height: 110, channels: 4, background}})
    .png()
    .toBuffer();
}

/** Returns the bytes that `writeFile` produces. `media` holds image buffers by media id. */
export function runWriter(
  writeFile,
  leads,
  {media = {}, onProgress = () => {}, ...overrides} = {},
) {
  const report = {
    language: 'en',
    filter: 'all',
    team: {
      name: 'Acme',
      primaryColor: '#0F766E',
      logoId: null,
      consentPurposes: [],
      memberFiguresAudience: 'everyone',
    },
    event: {
      name: 'Industry Fair 2027',
      startDate: '2027-04-05',
      endDate: '2027-04-09',
      timeZone: 'Europe/Berlin',
    },
    members: [MEMBER],
    questions: [],
    criteria: [],
    materials: [],
    getOptOutTime: () => null,
    createdAt: '2027-04-12T08:00:00.000Z',
    leads,
    ...overrides,
  };
  const readMedia = async id => (media[id] ? {content: media[id], mimeType: 'image/png'} : null);
  return buffer(Readable.from(writeFile(report, {onProgress, readMedia})));
}
