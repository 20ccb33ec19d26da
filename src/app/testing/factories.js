import {createHmac} from 'node:crypto';
import {createInitialOptions, createLead} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';

const CREATED_AT = '2027-04-19T08:00:00.000Z';

export function buildMember(overrides) {
  return {
    id: createUuid(),
    previousIds: [],
    displayName: 'Tom Berger',
    email: 'tom@acme.example',
    isEmailConfirmed: true,
    isAssignmentMailEnabled: true,
    isMorningMailEnabled: true,
    position: '',
    phone: '',
    role: 'member',
    active: true,
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

/** The signed-in member of `renderScreen` and `openTestSession`. */
export const CURRENT_MEMBER = buildMember({
  displayName: 'Lena Fischer',
  email: 'lena@acme.example',
  role: 'admin',
});
export const COLLEAGUE = buildMember();
export const CURRENT_EVENT = {
  id: createUuid(),
  name: 'Industry Expo',
  startDate: '2027-04-19',
  endDate: '2027-04-21',
  timeZone: 'Europe/Berlin',
  archived: false,
  cost: null,
  currency: 'EUR',
};

/** `role` is the signed-in member's. `team` is merged, and any other part replaces the default. */
export function buildSnapshot({role = 'admin', team, ...parts} = {}) {
  return {
    revision: createUuid(),
    team: {
      id: createUuid(),
      name: 'Acme',
      logoId: null,
      primaryColor: '#4338CA',
      startImageId: null,
      consentTexts: {de: '', en: 'I agree that Acme stores my contact details.'},
      consentPurposes: [],
      isDoubleOptIn: false,
      mailFooter: '',
      hasChecklist: true,
      disabledStages: [],
      privacyUrl: '',
      language: 'en',
      inviteCode: role === 'admin' ? 'K7M4QX' : null,
      memberFiguresAudience: 'everyone',
      retentionDays: null,
      crmSettings: null,
      unconfirmedMailLimit: null,
      isStorageFull: false,
      mediaMissingAt: null,
      createdAt: CREATED_AT,
      ...team,
    },
    members: [{...CURRENT_MEMBER, role}, COLLEAGUE],
    events: [CURRENT_EVENT],
    questions: [],
    criteria: [],
    materials: [],
    templates: [],
    targets: [],
    attendeeLists: [],
    attendeeErasures: [],
    recipients: [],
    optOuts: null,
    ...parts,
  };
}

/** Returns a snapshot's `optOuts`. `addresses` are lowercase, with their domains in Punycode. */
export function buildOptOuts(addresses) {
  const key = Buffer.alloc(32, 1);
  const hashes = addresses.map(address => createHmac('sha256', key).update(address).digest('hex'));
  return {
    key: key.toString('hex'),
    timesByHash: Object.fromEntries(hashes.map(hash => [hash, CREATED_AT])),
  };
}

/** Returns a reviewed lead of the current member and event, as the server confirms it. */
export function buildLead(overrides) {
  return {
    ...createLead({
      id: createUuid(),
      eventId: CURRENT_EVENT.id,
      ownerId: CURRENT_MEMBER.id,
      createdAt: CREATED_AT,
    }),
    firstName: 'Alex',
    lastName: 'Probe',
    company: 'Probe AG',
    isReviewed: true,
    version: 1,
    ...overrides,
  };
}

/** Returns a link, or with `kind: 'document'` a PDF. */
export function buildMaterial({kind = 'link', ...overrides} = {}) {
  const source =
    kind === 'link'
      ? {title: 'Book a demo', url: 'https://acme.example/demo', mediaId: null, sizeBytes: null}
      : {title: 'Price list', url: null, mediaId: createUuid(), sizeBytes: 120_000};
  return {id: createUuid(), kind, ...source, ...overrides};
}

/** Returns an unreviewed scan whose card the server has yet to read. */
export function buildScan(overrides) {
  const cardImageId = createUuid();
  return buildLead({
    firstName: '',
    lastName: '',
    company: '',
    isReviewed: false,
    cardImageId,
    uploadedMediaIds: [cardImageId],
    ocrStatus: 'pending',
    ...overrides,
  });
}

/** Each item overrides a default question. `options` lists labels. The order is the guide's. */
export function buildQuestions(...overrideList) {
  return overrideList.map(({options = [], ...overrides}, order) => ({
    id: createUuid(),
    eventId: CURRENT_EVENT.id,
    order,
    text: `Question text ${order + 1}`,
    type: 'yesno',
    options: createInitialOptions(options),
    required: false,
    condition: null,
    ...overrides,
  }));
}
