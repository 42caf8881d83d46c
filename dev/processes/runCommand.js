import { constants } from 'node:os';
import { UsageError } from '../UsageError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function reportError(error) {
  console.error(error instanceof UsageError ? error.message : error);
  return 1;
}

function waitForSignal() {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/**
 * Runs the body of a command, releases its resources in reverse order, and exits.
 *
 * @param main receives a `scope` and resolves to the exit code (default 0). `scope.defer(cleanUp)`
 *   registers a cleanup, and `scope.fail(error)` ends the command from a background task. Cleanups
 *   also run after an error or a stop signal.
 */
export async function runCommand(main) {
  const cleanups = [];
  const scope = { defer: (cleanUp) => cleanups.push(cleanUp) };
  const failure = new Promise((resolve, reject) => {
    scope.fail = reject;
  });
  process.on('uncaughtException', scope.fail);

  let exitCode = await Promise.race([waitForSignal(), failure, main(scope)]).catch(reportError);
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()();
    } catch (error) {
      exitCode = reportError(error);
    }
  }
  process.exit(exitCode ?? 0);
}

/** Returns a promise that never settles, for a command that runs until a stop signal. */
export function waitUntilStopped() {
  return new Promise(() => {});
}
