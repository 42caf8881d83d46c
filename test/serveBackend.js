// `npm run test:backend`: keeps the test backends running for `npm test -- --reuse-backend`.
import { runCommand, waitUntilStopped } from '../dev/processes/runCommand.js';
import { startTestBackends, TEST_SET_NAMES } from './support/testBackends.js';

await runCommand(async (scope) => {
  await startTestBackends(scope, TEST_SET_NAMES, { onLine: console.log });
  console.log(`The test backends are ready (process ${process.pid}).`);
  await waitUntilStopped();
});
