// `npm run test:backend`: keeps the test backend running for `npm test -- --reuse-backend`.
import { startBackend } from '../dev/backend/startBackend.js';
import { runCommand, waitUntilStopped } from '../dev/processes/runCommand.js';
import { activateSharedDataset } from './support/sharedDataset.js';

await runCommand(async (scope) => {
  await startBackend(scope, 'test', { onLine: console.log });
  await activateSharedDataset();
  console.log(`The test backend is ready (process ${process.pid}).`);
  await waitUntilStopped();
});
