import {ATTENDEE_CONTACT_FIELDS, EMPTY_ATTENDEE} from '@fairjot/domain';
import {createFormatter, joinNonEmpty} from '../createFormatter.js';
import {writeRows} from './leadSections.js';
import {startRecord} from './startRecord.js';

function listEntryRows({event, listEntry: {receivedAt, attendee}}, formatter) {
  const {labels} = formatter;
  const meetingDay = attendee.meetingDate && formatter.formatDay(attendee.meetingDate);
  return [
    [labels.event, event.name],
    [labels.listEntry.receivedAt, formatter.formatTime(receivedAt.toISOString())],
    [labels.fields.badgeCode, joinNonEmpty([attendee.badgeCode, attendee.secondBadgeCode], '\n')],
    [labels.listEntry.customerNumber, attendee.customerNumber],
    [labels.listEntry.accountOwner, attendee.accountOwner],
    [labels.listEntry.meeting, joinNonEmpty([meetingDay, attendee.meetingTime], ', ')],
    [labels.notes, attendee.note],
  ].filter(([, text]) => text);
}

/** Writes everything that the report's `listEntry` holds, for a GDPR access request. */
export async function* writeAttendeeRecord(report, {readMedia}) {
  const contact = {...EMPTY_ATTENDEE, ...report.listEntry.attendee};
  const formatter = createFormatter(report);
  const {labels} = formatter;
  const name = formatter.getLeadName(contact);

  const writer = await startRecord({report, formatter, name}, readMedia);
  yield* writeRows(
    writer,
    labels.contact,
    formatter.listFieldRows(contact, ATTENDEE_CONTACT_FIELDS),
  );
  yield* writeRows(writer, labels.listEntry.title, listEntryRows(report, formatter));
  yield* writer.finish();
}
