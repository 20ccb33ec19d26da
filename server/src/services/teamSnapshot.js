import {addDays, canSeeTarget} from '@fairjot/domain';
import {Transaction} from 'sequelize';
import {sequelize} from '../config/database.js';
import {config} from '../config/index.js';
import {
  AttendeeErasure,
  AttendeeList,
  Criterion,
  Event,
  MailTemplate,
  Material,
  Member,
  Question,
  Recipient,
  Target,
  Team,
} from '../models/index.js';
import {readOptOuts} from './mail/optOuts.js';

// Teams work on an event's leads for some weeks after it has ended.
const RECENT_EVENT_DAYS = 30;

const TEAM_ATTRIBUTES = [
  'id',
  'name',
  'logoId',
  'primaryColor',
  'startImageId',
  'consentTexts',
  'consentPurposes',
  'isDoubleOptIn',
  'hasChecklist',
  'disabledStages',
  'mailFooter',
  'privacyUrl',
  'language',
  'memberFiguresAudience',
  'retentionDays',
  'crmSettings',
  'inviteCode',
  'isStorageFull',
  'mediaMissingAt',
  'createdAt',
];

const TEAM_COLLECTIONS = {
  members: {
    model: Member,
    attributes: [
      'id',
      'previousIds',
      'displayName',
      'position',
      'phone',
      'email',
      'isEmailConfirmed',
      'isAssignmentMailEnabled',
      'isMorningMailEnabled',
      'role',
      'active',
      'joinedAt',
    ],
    order: ['joinedAt', 'id'],
  },
  events: {
    model: Event,
    attributes: ['id', 'name', 'startDate', 'endDate', 'timeZone', 'archived', 'cost', 'currency'],
    order: [['startDate', 'DESC'], 'id'],
  },
  attendeeLists: {
    model: AttendeeList,
    attributes: ['eventId', 'revision', 'attendeeCount', 'importedAt'],
    order: ['eventId'],
  },
  attendeeErasures: {
    model: AttendeeErasure,
    attributes: ['eventId', 'attendeeIds', 'receivedUntil'],
    order: ['eventId'],
  },
  criteria: {model: Criterion, attributes: ['id', 'name', 'weight'], order: ['order']},
  materials: {
    model: Material,
    attributes: ['id', 'kind', 'title', 'url', 'mediaId', 'sizeBytes'],
    order: ['createdAt', 'id'],
  },
  recipients: {
    model: Recipient,
    attributes: ['id', 'name', 'email', 'status'],
    order: ['name', 'id'],
  },
  templates: {
    model: MailTemplate,
    attributes: ['id', 'name', 'subject', 'body', 'language', 'materialIds'],
    order: ['createdAt', 'id'],
  },
};

const EVENT_COLLECTIONS = {
  questions: {
    model: Question,
    attributes: ['id', 'eventId', 'order', 'text', 'type', 'options', 'required', 'condition'],
    order: ['eventId', 'order'],
  },
  targets: {
    model: Target,
    attributes: ['id', 'eventId', 'memberId', 'metric', 'goal'],
    order: ['id'],
  },
};

async function readCollections(collections, where, transaction) {
  const rowsByName = {};
  for (const [name, {model, attributes, order}] of Object.entries(collections)) {
    rowsByName[name] = await model.findAll({attributes, where, order, raw: true, transaction});
  }
  return rowsByName;
}

function isPastEvent({archived, endDate}) {
  return archived || addDays(endDate, RECENT_EVENT_DAYS) < new Date().toISOString().slice(0, 10);
}

/** Returns `events` with their guides and targets, except for the past ones not in `eventIds`. */
async function readEventConfiguration(events, eventIds, transaction) {
  const isIncluded = event => eventIds.includes(event.id) || !isPastEvent(event);
  const where = {eventId: events.filter(isIncluded).map(event => event.id)};
  const omittedCounts = await Question.count({
    where: {eventId: events.filter(event => !isIncluded(event)).map(event => event.id)},
    group: ['eventId'],
    transaction,
  });
  const countsByEventId = new Map(omittedCounts.map(({eventId, count}) => [eventId, count]));
  const markOmitted = event => ({
    ...event,
    omittedQuestionCount: countsByEventId.get(event.id) ?? 0,
  });
  return {
    events: events.map(event => (isIncluded(event) ? event : markOmitted(event))),
    ...(await readCollections(EVENT_COLLECTIONS, where, transaction)),
  };
}

/**
 * Reads the team's configuration as the given member may see it, at one consistent `revision`.
 * `eventIds` names the past events whose guides and targets it includes.
 */
export function readTeamSnapshot({id: memberId, teamId}, eventIds = []) {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return sequelize.transaction({isolationLevel}, async transaction => {
    const {revision, dailyMailLimit, ...team} = await Team.findByPk(teamId, {
      attributes: ['revision', 'dailyMailLimit', ...TEAM_ATTRIBUTES],
      raw: true,
      rejectOnEmpty: true,
      transaction,
    });
    const teamRows = await readCollections(TEAM_COLLECTIONS, {teamId}, transaction);
    const eventRows = await readEventConfiguration(teamRows.events, eventIds, transaction);
    const optOuts = await readOptOuts(teamId, transaction);

    // The request may just have changed the member's own role.
    const isAdmin = teamRows.members.some(({id, role}) => id === memberId && role === 'admin');
    const inviteCode = isAdmin ? team.inviteCode : null;
    const unconfirmedMailLimit = dailyMailLimit === null ? config.unconfirmedMailLimit : null;
    const members = teamRows.members.map(member =>
      member.active ? member : {...member, email: null, phone: ''},
    );
    return {
      snapshot: {
        revision,
        team: {...team, inviteCode, unconfirmedMailLimit},
        ...teamRows,
        members,
        ...eventRows,
        targets: eventRows.targets.filter(target =>
          canSeeTarget(target, team, {memberId, isAdmin}),
        ),
        optOuts,
      },
    };
  });
}
