import {execFile, spawn} from 'node:child_process';
import {on, once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../src', import.meta.url));

function createOptions(environment) {
  return {
    cwd: SOURCE_DIRECTORY,
    env: {...process.env, PORT: '0', LOG_LEVEL: 'info', ...environment},
  };
}

/** Runs a script in src/ to its end. Rejects, with `stderr` in the message, unless it exits 0. */
export function runScript(scriptPath, environment = {}, scriptArguments = []) {
  return promisify(execFile)(
    process.execPath,
    [scriptPath, ...scriptArguments],
    createOptions(environment),
  );
}

/** Starts a script in src/ and stops it when the test ends. */
export function startScript(scriptArguments, environment = {}) {
  const childProcess = spawn(process.execPath, scriptArguments, {
    ...createOptions(environment),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(childProcess, 'exit');
  const logReader = createInterface({input: childProcess.stdout});
  const logLines = [];
  logReader.on('line', line => logLines.push(line));

  async function stop() {
    childProcess.kill('SIGTERM');
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  /** Resolves to the next log entry whose line contains `text`. */
  async function waitForLog(text) {
    for await (const [line] of on(logReader, 'line', {close: ['close']})) {
      if (line.includes(text)) {
        return JSON.parse(line);
      }
    }
    throw new Error(`${scriptArguments[0]} exited without logging "${text}"`);
  }

  onTestFinished(stop);
  return {logLines, stop, waitForLog};
}

export async function startApiProcess(environment) {
  const apiProcess = startScript(['server.js'], environment);
  const {port} = await apiProcess.waitForLog('API listening');
  return {...apiProcess, origin: `http://127.0.0.1:${port}`};
}
