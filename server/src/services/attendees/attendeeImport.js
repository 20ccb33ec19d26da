// These functions block their process for seconds. The API calls them through importQueue.js.
import {ATTENDEE_LIMITS, createBadgeIndex} from '@fairjot/domain';
import {AttendeeFileError} from '../../attendees/AttendeeFileError.js';
import {FindingList} from '../../attendees/FindingList.js';
import {AttendeeList} from '../../models/index.js';
import {readAttendeePages} from './attendeePages.js';
import {writeAttendees} from './attendeeWriter.js';
import {completeBadgeLeads, matchBadgeLeads} from './leadCompletion.js';
import {planImport} from './planImport.js';

const PREVIEW_ROW_COUNT = 3;
const MAX_ATTENDEES_PER_TEAM = 500_000;

async function assertCapacity(teamId, storedCount, createdCount) {
  if (storedCount + createdCount > ATTENDEE_LIMITS.rowCount) {
    const message = `The list would exceed ${ATTENDEE_LIMITS.rowCount} attendees`;
    throw new AttendeeFileError('TOO_MANY_ROWS', message);
  }
  const teamCount = (await AttendeeList.sum('attendeeCount', {where: {teamId}})) ?? 0;
  if (teamCount + createdCount > MAX_ATTENDEES_PER_TEAM) {
    const message = `The team's lists would exceed ${MAX_ATTENDEES_PER_TEAM} attendees`;
    throw new AttendeeFileError('TOO_MANY_ATTENDEES', message);
  }
}

async function planAgainstList(entries, scope) {
  const pages = [];
  for await (const page of readAttendeePages(scope.teamId, scope.eventId)) {
    pages.push(page);
  }
  const storedAttendees = pages.flatMap(page => page.attendees);
  return {
    steps: planImport(entries, storedAttendees),
    baseRevision: pages[0].revision,
    storedCount: storedAttendees.length,
  };
}

/** Returns the `report` of what the import would do, and what it needs to do it. */
async function prepareImport({entries, ...file}, {scope, keepsAllRows}) {
  const {steps, baseRevision, storedCount} = await planAgainstList(entries, scope);
  const attendeeIndex = createBadgeIndex(steps.map(step => step.attendee));
  const {attendeeIds, incompleteLeadIds} = await matchBadgeLeads(scope, attendeeIndex);

  const skips = new FindingList();
  const changes = [];
  for (const step of steps) {
    if (step.action === 'none') {
      skips.add(step.rowNumber, {code: 'UNCHANGED'});
    } else if (keepsAllRows || attendeeIds.has(step.attendee.id)) {
      changes.push(step);
    } else {
      skips.add(step.rowNumber, {code: 'NO_LEAD'});
    }
  }
  const createdCount = changes.filter(step => step.action === 'create').length;
  await assertCapacity(scope.teamId, storedCount, createdCount);
  const report = {
    ...file,
    firstAttendees: steps.slice(0, PREVIEW_ROW_COUNT).map(step => step.attendee),
    skips: [...file.skips, ...skips.toArray()],
    createdCount,
    updatedCount: changes.length - createdCount,
    completedLeadCount: incompleteLeadIds.length,
  };
  return {report, baseRevision, attendeeIndex, attendees: changes.map(step => step.attendee)};
}

/** Reports what `importAttendees` would do, and stores nothing. */
export async function previewImport(file, options) {
  return (await prepareImport(file, options)).report;
}

/**
 * Adds a file's people to the event's list, and completes the leads with their badge codes. A
 * repeated call writes only what an interrupted one has left.
 *
 * @param {object} file the result of `readAttendees`
 * @param {{teamId: string, eventId: string}} options.scope
 * @param {boolean} options.keepsAllRows false keeps only the people whose badge is on a lead
 */
export async function importAttendees(file, options) {
  const {scope} = options;
  const {report, baseRevision, attendeeIndex, attendees} = await prepareImport(file, options);
  if (attendees.length > 0) {
    await writeAttendees({...scope, baseRevision}, attendees);
  }
  return {...report, completedLeadCount: await completeBadgeLeads(scope, attendeeIndex)};
}
