import {createCleanup} from './createCleanup.mjs';
import {SetupError} from './SetupError.mjs';

/**
 * Calls `start({cleanup, onCrash})`, and waits for Ctrl-C, a termination signal or a crash. Then
 * it runs the cleanup and exits the process.
 */
export async function runUntilInterrupted(start) {
  const cleanup = createCleanup();
  let isInterrupted = false;
  let onCrash;
  const ended = new Promise(resolve => {
    onCrash = resolve;
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => {
        isInterrupted = true;
        resolve();
      });
    }
  });

  // Awaiting `start` even after a signal guarantees that the cleanup knows every process.
  const error = await start({cleanup, onCrash}).then(
    () => ended,
    startError => startError,
  );
  await cleanup.run();

  // Ctrl-C also reaches the child processes, whose exit is then no failure.
  if (!isInterrupted) {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  }
  process.exit(isInterrupted ? 0 : 1);
}
