import { runWithoutTriggers } from '../backend/functionsClient.js';
import { createUser } from '../backend/users.js';
import { seedCommunity } from '../community/seedCommunity.js';
import { prepareDemoFiles } from '../demo/index.js';
import { DEMO_LOGIN } from './demoLogin.js';

/**
 * The steps that fill a new database, in order. Each runs once per data directory, and its `seed`
 * receives `{ database, runImporter(arguments), outputDirectory, ports }`.
 */
export const SEED_STEPS = [
  {
    name: 'towns and demo places',
    async seed({ runImporter, outputDirectory }) {
      const [, paths] = await Promise.all([
        runImporter(['--towns']),
        prepareDemoFiles(outputDirectory),
      ]);
      await runImporter(paths);
    },
  },
  { name: 'demo login', seed: () => createUser(DEMO_LOGIN) },
  { name: 'demo community', seed: ({ ports }) => runWithoutTriggers(ports.hub, seedCommunity) },
];
