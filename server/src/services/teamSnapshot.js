import {Transaction} from 'sequelize';
import {sequelize} from '../config/database.js';
import {
  Criterion,
  Event,
  MailTemplate,
  Material,
  Member,
  Question,
  Target,
  Team,
} from '../models/index.js';

const TEAM_ATTRIBUTES = [
  'id',
  'name',
  'logoId',
  'primaryColor',
  'startImageId',
  'consentText',
  'mailFooter',
  'privacyUrl',
  'language',
  'inviteCode',
  'createdAt',
];

const TEAM_COLLECTIONS = {
  members: {
    model: Member,
    attributes: [
      'id',
      'previousIds',
      'displayName',
      'email',
      'isEmailConfirmed',
      'role',
      'active',
      'joinedAt',
    ],
    order: ['joinedAt', 'id'],
  },
  events: {
    model: Event,
    attributes: ['id', 'name', 'startDate', 'endDate', 'timeZone', 'archived'],
    order: [['startDate', 'DESC'], 'id'],
  },
  criteria: {model: Criterion, attributes: ['id', 'name', 'weight'], order: ['order']},
  materials: {
    model: Material,
    attributes: ['id', 'kind', 'title', 'url', 'mediaId', 'sizeBytes'],
    order: ['createdAt', 'id'],
  },
  templates: {
    model: MailTemplate,
    attributes: ['id', 'name', 'subject', 'body'],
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

/** Reads the team's configuration as the given member may see it, at one consistent `revision`. */
export function readTeamSnapshot({id: memberId, teamId}) {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return sequelize.transaction({isolationLevel}, async transaction => {
    const {revision, ...team} = await Team.findByPk(teamId, {
      attributes: ['revision', ...TEAM_ATTRIBUTES],
      raw: true,
      rejectOnEmpty: true,
      transaction,
    });
    const teamRows = await readCollections(TEAM_COLLECTIONS, {teamId}, transaction);
    const eventIds = teamRows.events.map(event => event.id);
    const eventRows = await readCollections(EVENT_COLLECTIONS, {eventId: eventIds}, transaction);

    // The request may just have changed the member's own role.
    const isAdmin = teamRows.members.some(({id, role}) => id === memberId && role === 'admin');
    const inviteCode = isAdmin ? team.inviteCode : null;
    const members = teamRows.members.map(member =>
      member.active ? member : {...member, email: null},
    );
    return {revision, snapshot: {team: {...team, inviteCode}, ...teamRows, members, ...eventRows}};
  });
}
