import {runFileTask} from '../../attendees/runFileTask.js';
import {createTeamQueue} from '../createTeamQueue.js';
import {getTeamEvent} from '../getTeamEvent.js';

const IMPORT_TASK = {
  moduleUrl: new URL('importTask.js', import.meta.url),
  exportName: 'processFile',
};
// One file at a time bounds the memory.
const runInTurn = createTeamQueue();

/** Imports or, with `isPreview`, previews a file in a child process. Resolves to the report. */
export async function runImport(content, {teamId, eventId, ...options}) {
  const {startDate, endDate, timeZone} = await getTeamEvent(teamId, eventId);
  const taskOptions = {...options, scope: {teamId, eventId}, event: {startDate, endDate, timeZone}};
  return runInTurn(teamId, () => runFileTask(IMPORT_TASK, content, taskOptions));
}
