import {formatLeadLabel, joinNonEmpty} from '../../exports/createFormatter.js';
import {LABELS_BY_LANGUAGE} from '../../exports/locales/index.js';
import {FOLLOW_UP_TEXTS} from '../../mail/followUpTexts.js';
import {Team} from '../../models/index.js';
import {createBrandedMessage} from '../mail/createBrandedMessage.js';
import {deliverMessage, TEMPORARY_FAILURE} from '../mail/deliverMessage.js';

const MAX_ROWS_PER_GROUP = 50;
/** With graphile-worker's exponential backoff, the last attempt follows after about 3.5 hours. */
export const MAX_FOLLOW_UP_MAIL_ATTEMPTS = 10;

function createTable({group, leads}, language) {
  const texts = FOLLOW_UP_TEXTS[language];
  const {locale, unnamedLead} = LABELS_BY_LANGUAGE[language];
  const dayFormat = new Intl.DateTimeFormat(locale, {dateStyle: 'medium', timeZone: 'UTC'});
  const rows = leads
    .slice(0, MAX_ROWS_PER_GROUP)
    .map(lead => [
      formatLeadLabel(lead) || unnamedLead,
      joinNonEmpty(
        [lead.nextStep, lead.dueDate && texts.due(dayFormat.format(new Date(lead.dueDate)))],
        '\n',
      ) || '–',
    ]);
  const omittedCount = leads.length - rows.length;
  return {
    heading: texts.groups[group],
    rows: omittedCount > 0 ? [...rows, ['…', texts.omitted(omittedCount)]] : rows,
  };
}

/**
 * Throws only if SMTP has certainly not accepted the mail and may do so later, so that the job's
 * retry sends no second copy. These mails go to the member's own confirmed address, and do not use
 * up the limit for mail to visitors.
 *
 * @param {{subjectKey: string, count: number, groups: object[]}} content `groups` as from `groupFollowUps`
 */
export async function sendFollowUpMail(member, {subjectKey, count, groups}) {
  const team = await Team.findByPk(member.teamId, {rejectOnEmpty: true});
  const texts = FOLLOW_UP_TEXTS[team.language];
  const subject = texts[subjectKey](count);
  const message = await createBrandedMessage(team, member.email, {
    subject,
    body: texts.body(member.displayName, subject),
    tables: groups.map(group => createTable(group, team.language)),
    notice: texts.notice,
  });
  const {error} = await deliverMessage({...message, headers: {'Auto-Submitted': 'auto-generated'}});
  if (error === TEMPORARY_FAILURE) {
    throw new Error(`The follow-up mail to member ${member.id} failed with ${error}`);
  }
}
