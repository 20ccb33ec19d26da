import {DEFAULT_CURRENCY} from '../teamStatistics.js';
import {upgradeQuestions} from './upgradeAnswers.js';

/**
 * The team configuration that upgrades of leads and operations may read, already in version 2.
 * The server takes it from its database and a device from its snapshot, which can be older. The
 * server's upgraded lead therefore has a higher `version`, and replaces the device's.
 *
 * @typedef {object} UpgradeContext
 * @property {object[]} questions includes those of the lead's event
 */

function compareByPrecedence(first, second) {
  return (
    Number(second.active) - Number(first.active) || second.joinedAt.localeCompare(first.joinedAt)
  );
}

/** The members with one address become one: the active member, or else the most recent one. */
function upgradeMembers(members) {
  const rankedMembers = [...members].sort(compareByPrecedence);
  return members.flatMap(member => {
    const [current, ...previous] = rankedMembers.filter(({email}) => email === member.email);
    if (member !== current) {
      return [];
    }
    return {
      ...member,
      previousIds: previous.map(({id}) => id),
      email: member.active ? member.email : null,
      isEmailConfirmed: false,
      isAssignmentMailEnabled: true,
      isMorningMailEnabled: true,
      position: '',
      phone: '',
    };
  });
}

/**
 * Converts a device's cached team snapshot of format version 1 to version 2. The result must equal
 * what `GET /team` returns after the SQL migrations.
 */
export function upgradeTeamSnapshot(version1Snapshot) {
  const {consentText, ...team} = version1Snapshot.team;
  return {
    ...version1Snapshot,
    // Version 1 did not send it. The server refuses this one, and the device then loads its own.
    revision: 'unknown',
    team: {
      ...team,
      consentTexts: {de: '', en: '', [team.language]: consentText},
      consentPurposes: [],
      isDoubleOptIn: false,
      memberFiguresAudience: 'everyone',
      retentionDays: null,
      crmSettings: null,
      hasChecklist: true,
      disabledStages: [],
      unconfirmedMailLimit: null,
      isStorageFull: false,
      mediaMissingAt: null,
    },
    // Version 1 did not send them. They arrive with the device's next request.
    optOuts: null,
    recipients: [],
    attendeeLists: [],
    attendeeErasures: [],
    members: upgradeMembers(version1Snapshot.members),
    events: version1Snapshot.events.map(event => ({
      ...event,
      cost: null,
      currency: DEFAULT_CURRENCY,
    })),
    templates: version1Snapshot.templates.map(template => ({
      ...template,
      language: team.language,
      materialIds: [],
    })),
    questions: upgradeQuestions(version1Snapshot.questions),
  };
}
