import {ATTENDEE_LIMITS, indexAttendee} from '@fairjot/domain';
import {AttendeeFileError} from '../../attendees/AttendeeFileError.js';
import {FindingList} from '../../attendees/FindingList.js';
import {readInChildProcess} from '../../attendees/readInChildProcess.js';
import {AttendeeList} from '../../models/index.js';
import {createTeamQueue} from '../createTeamQueue.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {loadAttendeeList} from './attendeePages.js';
import {writeAttendees} from './attendeeWriter.js';
import {forEachInSlices} from './forEachInSlices.js';
import {completeBadgeLeads, matchBadgeLeads} from './leadCompletion.js';
import {planImport} from './planImport.js';

const PREVIEW_ROW_COUNT = 3;
const MAX_ATTENDEES_PER_TEAM = 500_000;

// One file at a time bounds the memory of the process.
const runInTurn = createTeamQueue();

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

async function readAndPlan({teamId, eventId}, content, {sheetName, mapping}) {
  const {startDate, endDate, timeZone} = await getTeamEvent(teamId, eventId);
  const event = {startDate, endDate, timeZone};
  const {entries, ...file} = await readInChildProcess(content, {event, sheetName, mapping});
  const storedList = await loadAttendeeList(teamId, eventId);
  return {
    file,
    steps: await planImport(entries, storedList),
    baseRevision: storedList.revision,
    storedCount: storedList.attendees.length,
  };
}

/** Returns the `report` of what the import would do, and what it needs to do it. */
async function prepareImport(scope, content, options) {
  const {file, steps, baseRevision, storedCount} = await readAndPlan(scope, content, options);
  const attendeeIndex = new Map();
  await forEachInSlices(steps, step => indexAttendee(attendeeIndex, step.attendee));
  const {attendeeIds, incompleteLeadIds} = await matchBadgeLeads(scope, attendeeIndex);

  const skips = new FindingList();
  const changes = [];
  for (const step of steps) {
    if (step.action === 'none') {
      skips.add(step.rowNumber, {code: 'UNCHANGED'});
    } else if (options.keepsAllRows || attendeeIds.has(step.attendee.id)) {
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
export function previewImport(scope, content, options) {
  return runInTurn(scope.teamId, async () => (await prepareImport(scope, content, options)).report);
}

/**
 * Adds a file's people to the event's list, and completes the leads with their badge codes. A
 * repeated call writes only what an interrupted one has left.
 *
 * @param {{teamId: string, eventId: string}} scope
 * @param {boolean} options.keepsAllRows false keeps only the people whose badge is on a lead
 */
export function importAttendees(scope, content, options) {
  return runInTurn(scope.teamId, async () => {
    const {report, baseRevision, attendeeIndex, attendees} = await prepareImport(
      scope,
      content,
      options,
    );
    if (attendees.length > 0) {
      await writeAttendees({...scope, baseRevision}, attendees);
    }
    return {...report, completedLeadCount: await completeBadgeLeads(scope, attendeeIndex)};
  });
}
