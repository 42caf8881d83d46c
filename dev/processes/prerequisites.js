import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { LOOPBACK_HOST } from '../project.js';
import { UsageError } from '../UsageError.js';

export async function assertEmulatorsInstalled() {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new UsageError(
      'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools".',
    );
  }
  // macOS has a `java` stub on PATH even without a runtime, so the check has to run it.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new UsageError('Java is not on PATH. Install Java 21 for the Firestore emulator.');
  }
}

async function isPortFree(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

/** Throws for the first of the servers `names` whose entry in `ports` is in use. */
export async function assertPortsFree(ports, names) {
  for (const name of names) {
    if (!(await isPortFree(ports[name]))) {
      throw new UsageError(
        `Port ${ports[name]} (${name}) is in use. Stop the process that holds it, or move every port with EMBELLIE_PORT_OFFSET (a multiple of 100).`,
      );
    }
  }
}

/** Throws unless a server holds `port`; `startCommand` is the command that starts it. */
export async function assertServerRunning(port, startCommand) {
  if (await isPortFree(port)) {
    throw new UsageError(`Nothing is listening on port ${port}. Run "${startCommand}" first.`);
  }
}
