// Usage: node src/worker.js [GROUP...]
// Starts one process per job group (by default all), so that no group blocks another's event loop.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {logger} from './config/logger.js';
import {registerShutdown} from './registerShutdown.js';

const JOB_GROUPS = ['recognition', 'exports', 'mail', 'maintenance', 'accounts'];
const RESTART_DELAY_MS = 2000;

const childProcesses = new Set();
let isStopping = false;

function startGroupProcess(group) {
  if (isStopping) {
    return;
  }
  const childProcess = fork(new URL('./runJobGroup.js', import.meta.url), [group]);
  childProcesses.add(childProcess);
  childProcess.once('exit', (exitCode, signal) => {
    childProcesses.delete(childProcess);
    if (!isStopping) {
      logger.warn({group, exitCode, signal}, 'Job group process exited; restarting it');
      setTimeout(startGroupProcess, RESTART_DELAY_MS, group);
    }
  });
}

function stopGroupProcess(childProcess) {
  childProcess.kill('SIGTERM');
  return once(childProcess, 'exit');
}

const requestedGroups = process.argv.slice(2);
const unknownGroup = requestedGroups.find(group => !JOB_GROUPS.includes(group));
if (unknownGroup) {
  throw new Error(`Unknown job group "${unknownGroup}"; expected ${JOB_GROUPS.join(', ')}`);
}

registerShutdown(async () => {
  isStopping = true;
  await Promise.all([...childProcesses].map(stopGroupProcess));
});
const groups = requestedGroups.length > 0 ? requestedGroups : JOB_GROUPS;
groups.forEach(group => startGroupProcess(group));
logger.info({groups}, 'Worker started');
