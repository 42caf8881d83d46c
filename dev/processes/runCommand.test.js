import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { ROOT_DIRECTORY } from '../project.js';

// runCommand ends its process, so each test runs it in a child process.
const IMPORTS = `
  import { assertEmulatorsInstalled, assertPortsFree } from './dev/processes/prerequisites.js';
  import { runCommand, waitUntilStopped } from './dev/processes/runCommand.js';
  import { startHttpServer } from './dev/processes/startHttpServer.js';
  import { startProcess } from './dev/processes/startProcess.js';`;

function startCommand(body) {
  const source = `${IMPORTS} await runCommand(async (scope) => { ${body} });`;
  return spawn(process.execPath, ['--input-type=module', '--eval', source], {
    cwd: ROOT_DIRECTORY,
  });
}

async function readResult(command) {
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(command.stdout),
    text(command.stderr),
    once(command, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts a command that runs the Node script `serverSource` as its server, until stopped. */
function startServerCommand(serverSource) {
  const command = JSON.stringify([process.execPath, '--eval', serverSource]);
  return startCommand(`
    const options = { name: 'The server', readyPattern: /\\d+/, onLine: console.log };
    await startProcess(scope, { command: ${command}, ...options });
    await waitUntilStopped();`);
}

describe('a command', () => {
  it('exits with the code that its body returns', async () => {
    expect((await readResult(startCommand('return 3;'))).exitCode).toBe(3);
  });

  it('runs its cleanups in reverse order after an error', async () => {
    const command = startCommand(`
      scope.defer(() => console.log('first'));
      scope.defer(() => console.log('second'));
      throw new Error('failure');`);

    expect(await readResult(command)).toMatchObject({ stdout: 'second\nfirst\n', exitCode: 1 });
  });

  it('reports a missing Firebase CLI in one line', async () => {
    const command = startCommand(`process.env.PATH = ''; await assertEmulatorsInstalled();`);

    expect((await readResult(command)).stderr).toMatch(/^The Firebase CLI is not on PATH\..*\n$/);
  });

  it('reports a busy port in one line', async () => {
    const command = startCommand(`
      const { port } = new URL(await startHttpServer(scope, 0, () => {}));
      await assertPortsFree({ auth: port }, ['auth']);`);

    expect((await readResult(command)).stderr).toMatch(/^Port \d+ \(auth\) is in use\..*\n$/);
  });

  it.each(['SIGINT', 'SIGTERM'])('stops its server on %s', async (signal) => {
    const command = startServerCommand('console.log(`${process.pid}`); setInterval(Date, 1000);');
    const serverPid = Number(await once(command.stdout, 'data'));

    command.kill(signal);
    await once(command, 'exit');

    expect(() => process.kill(serverPid, 0)).toThrow('ESRCH');
  });

  it("fails with its server's last output when the server exits", async () => {
    const command = startServerCommand('console.error("No disk"); process.exitCode = 2;');

    expect(await readResult(command)).toMatchObject({
      stderr: 'No disk\nThe server exited with status 2.\n',
      exitCode: 1,
    });
  });
});
