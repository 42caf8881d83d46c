// `npm run check:data -- DIRECTORY [NAME...]`
import { runCommand } from '../../dev/processes/runCommand.js';
import { runDataTasks } from '../../dev/processes/runDataTasks.js';

await runCommand((scope) =>
  runDataTasks(scope, {
    directoryUrl: new URL('./checks/', import.meta.url),
    exportName: 'runCheck',
  }),
);
