import { createUser } from '../backend/users.js';
import { seedCommunity } from '../community/seedCommunity.js';
import { prepareDemoFiles } from '../demo/index.js';
import { DEMO_LOGIN } from './demoLogin.js';

/**
 * The steps that fill a new database, in order. Each runs once per data directory, and its `seed`
 * receives `{ database, runImporter(arguments), outputDirectory }`.
 */
export const SEED_STEPS = [
  { name: 'towns', seed: ({ runImporter }) => runImporter(['--towns']) },
  {
    name: 'demo places',
    seed: async ({ runImporter, outputDirectory }) =>
      runImporter(await prepareDemoFiles(outputDirectory)),
  },
  { name: 'demo login', seed: () => createUser(DEMO_LOGIN) },
  { name: 'demo community', seed: seedCommunity },
];
