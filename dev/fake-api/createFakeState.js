import {randomUUID} from 'node:crypto';
import {
  applyOperationToLeads,
  compactLead,
  DEFAULT_PRIMARY_COLOR,
  getConflictValues,
  getSurvivorId,
  OperationError,
  validateOperation,
} from '@fairjot/domain';

const CREATED_AT = '2027-04-19T08:00:00.000Z';

function createMember(displayName, email, role) {
  return {
    id: randomUUID(),
    previousIds: [],
    displayName,
    email,
    isEmailConfirmed: true,
    isAssignmentMailEnabled: true,
    isMorningMailEnabled: true,
    position: '',
    phone: '',
    role,
    active: true,
    joinedAt: CREATED_AT,
  };
}

function createSnapshot() {
  const createEvent = name => ({
    id: randomUUID(),
    name,
    startDate: '2027-04-19',
    endDate: '2027-04-21',
    timeZone: 'Europe/Berlin',
    archived: false,
    cost: null,
    currency: 'EUR',
  });
  return {
    revision: randomUUID(),
    team: {
      id: randomUUID(),
      name: 'Acme',
      logoId: null,
      primaryColor: DEFAULT_PRIMARY_COLOR,
      startImageId: null,
      consentTexts: {de: '', en: 'I agree that Acme stores my contact details.'},
      consentPurposes: [],
      isDoubleOptIn: false,
      mailFooter: '',
      hasChecklist: true,
      disabledStages: [],
      privacyUrl: '',
      language: 'en',
      inviteCode: 'K7M4QX',
      memberFiguresAudience: 'everyone',
      retentionDays: null,
      crmSettings: null,
      unconfirmedMailLimit: null,
      isStorageFull: false,
      mediaMissingAt: null,
      createdAt: CREATED_AT,
    },
    members: [
      createMember('Lena Fischer', 'lena@acme.example', 'admin'),
      createMember('Tom Berger', 'tom@acme.example', 'member'),
    ],
    events: [createEvent('Industry Expo'), createEvent('Logistics Days')],
    questions: [],
    criteria: [],
    materials: [],
    templates: [],
    attendeeLists: [],
    attendeeErasures: [],
    recipients: [],
    optOuts: null,
    targets: [],
  };
}

/** One team with two members and two events, and its leads and files, in memory. */
export function createFakeState() {
  const appliedOperationIds = new Set();
  const sequenceNumbersByLeadId = new Map();
  let lastSequenceNumber = 0;

  const state = {
    snapshot: createSnapshot(),
    leadsById: new Map(),
    filesById: new Map(),
    attendeesByEventId: new Map(),
    /** The connection drops during each upload of these media ids. */
    droppedUploadIds: new Set(),
    pageSize: 100,
    /** A new epoch forces a full pull, as after a backup restore. */
    epoch: randomUUID(),

    /** Replaces the event's visitor list. Without `people`, it removes the list. */
    setAttendees(eventId, people = []) {
      const {snapshot} = state;
      const attendeeCount = people.length;
      const list = {eventId, revision: randomUUID(), attendeeCount, importedAt: CREATED_AT};
      const otherLists = snapshot.attendeeLists.filter(other => other.eventId !== eventId);
      snapshot.attendeeLists = attendeeCount > 0 ? [...otherLists, list] : otherLists;
      state.attendeesByEventId.set(
        eventId,
        people.map(person => ({id: randomUUID(), ...person})),
      );
    },

    addMember({displayName, email}, role) {
      const member = createMember(displayName, email, role);
      state.snapshot.members.push(member);
      return member;
    },

    getLead: leadId => state.leadsById.get(leadId) ?? null,
    getSurvivor: leadId => state.getLead(getSurvivorId(state.getLead, leadId)),

    writeLead(lead) {
      state.leadsById.set(lead.id, {...lead, version: lead.version + 1});
      sequenceNumbersByLeadId.set(lead.id, ++lastSequenceNumber);
    },

    applyItem(operation, context) {
      try {
        validateOperation(operation);
        if (!appliedOperationIds.has(operation.id)) {
          const {eventId} = state.getLead(operation.leadId) ?? operation.payload;
          if (eventId && !state.snapshot.events.some(event => event.id === eventId)) {
            throw new OperationError('EVENT_NOT_FOUND', `Event ${eventId} is unknown`, 'eventId');
          }
          applyOperationToLeads(state.getLead, operation, context).forEach(state.writeLead);
          appliedOperationIds.add(operation.id);
        }
      } catch (error) {
        return {id: operation.id, status: 'rejected', code: error.code, field: error.field};
      }
      const serverValues = getConflictValues(state.getSurvivor(operation.leadId), operation);
      return {
        id: operation.id,
        ...(serverValues ? {status: 'conflict', serverValues} : {status: 'ok'}),
      };
    },

    readPage(eventId, since) {
      const {pageSize} = state;
      const [epoch, position] = since?.split('.') ?? [state.epoch, 0];
      const isReset = epoch !== state.epoch;
      const firstNumber = isReset ? 0 : Number(position);
      const getNumber = lead => sequenceNumbersByLeadId.get(lead.id);
      const changedLeads = [...state.leadsById.values()]
        .filter(lead => lead.eventId === eventId && getNumber(lead) > firstNumber)
        .sort((first, second) => getNumber(first) - getNumber(second));
      const leads = changedLeads.slice(0, pageSize).map(compactLead);
      const getCursor = lead => `${state.epoch}.${lead ? getNumber(lead) : firstNumber}`;
      const cursor = getCursor(leads.at(-1));
      const prefetchCursors =
        changedLeads.length > 2 * pageSize ? [getCursor(changedLeads[2 * pageSize - 1])] : [];
      return {leads, cursor, prefetchCursors, hasMore: changedLeads.length > pageSize, isReset};
    },
  };
  return state;
}
