import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { UsageError } from '../UsageError.js';

const STOP_TIMEOUT_MS = 120_000;
const OUTPUT_DRAIN_MS = 200;
const REPORTED_LINE_COUNT = 30;

function killProcessGroup(pid) {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    // Linux reports an empty group as ESRCH; macOS reports a group of zombies as EPERM.
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') throw error;
  }
}

/**
 * Starts a server process, resolves once its output matches `readyPattern`, and stops it with its
 * descendants when `scope` ends. The command fails if the process exits earlier.
 */
export function startProcess(scope, { name, command, readyPattern, onLine, ...options }) {
  // In its own process group, it does not receive the terminal's Ctrl-C in addition to ours: a
  // second signal makes the Firebase CLI exit without saving data or stopping Java.
  const subprocess = execa(command[0], command.slice(1), {
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    ...options,
  });
  const exit = new Promise((resolve) => subprocess.once('exit', resolve).once('error', resolve));
  const recentLines = [];
  const ready = new Promise((resolve) => {
    createInterface({ input: subprocess.all }).on('line', (styledLine) => {
      const line = stripVTControlCharacters(styledLine);
      recentLines.push(line);
      if (recentLines.length > REPORTED_LINE_COUNT) recentLines.shift();
      onLine?.(line);
      if (readyPattern.test(line)) resolve();
    });
  });

  exit.then(async (status) => {
    // The last output can arrive after the exit, and a descendant can keep the pipe open.
    await delay(OUTPUT_DRAIN_MS);
    scope.fail(new UsageError(`${recentLines.join('\n')}\n${name} exited with status ${status}.`));
  });
  scope.defer(async () => {
    const timer = setTimeout(() => subprocess.kill('SIGKILL'), STOP_TIMEOUT_MS);
    // Stopped during its start, the Firebase CLI would overwrite the saved data with a part of it.
    await Promise.race([ready, exit]);
    subprocess.kill('SIGINT');
    await exit;
    clearTimeout(timer);
    if (subprocess.pid) killProcessGroup(subprocess.pid);
  });
  return ready;
}

/** Runs a process to completion and returns its result. It is stopped if `scope` ends first. */
export function runProcess(scope, command, options) {
  const subprocess = execa(command[0], command.slice(1), {
    reject: false,
    forceKillAfterDelay: STOP_TIMEOUT_MS,
    ...options,
  });
  scope.defer(async () => {
    subprocess.kill();
    await subprocess;
  });
  return subprocess;
}
