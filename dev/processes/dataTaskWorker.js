// Runs one data check or benchmark for runDataTasks.js.
import { startBackend } from '../backend/startBackend.js';
import { runCommand } from './runCommand.js';

await runCommand(async (scope) => {
  const [moduleUrl, exportName, dataDirectory] = process.argv.slice(2);
  const task = await import(moduleUrl);
  if (task.needsEmulators) await startBackend(scope, 'scratch');
  await task[exportName]({ dataDirectory, scope });
});
