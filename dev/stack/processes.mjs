import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {SetupError} from './SetupError.mjs';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/**
 * Starts a Node script. `onCrash` receives an error when it exits without a call of `stop`.
 * `output` is the `stdio` value for its standard output and standard error.
 */
export function startNodeProcess({name, args, onCrash, output = 'inherit', ...spawnOptions}) {
  const stdio = ['ignore', output, output];
  const childProcess = spawn(process.execPath, args, {stdio, ...spawnOptions});
  const exited = once(childProcess, 'exit');
  let isStopping = false;
  let exitError = null;

  childProcess.once('exit', (exitCode, signal) => {
    exitError = new SetupError(`${name} exited (${signal ?? `code ${exitCode}`}).`);
    if (!isStopping) {
      onCrash?.(exitError);
    }
  });

  return {
    pid: childProcess.pid,

    async waitUntilResponding(url) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await checkUrl(url))) {
        if (exitError) {
          throw exitError;
        }
        if (Date.now() > deadline) {
          throw new SetupError(`${name} did not answer ${url} within ${START_TIMEOUT_MS} ms.`);
        }
        await delay(POLL_INTERVAL_MS);
      }
    },

    async stop() {
      isStopping = true;
      childProcess.kill('SIGTERM');
      await exited;
    },
  };
}

async function checkUrl(url) {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}
