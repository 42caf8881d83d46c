import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { getDatabase } from '../../functions/shared/firestore.js';
import { getWorkingDirectory } from '../backend/startBackend.js';
import { getPorts } from '../ports.js';
import { runProcess } from '../processes/startProcess.js';
import { ROOT_DIRECTORY } from '../project.js';
import { UsageError } from '../UsageError.js';
import { SEED_STEPS } from './seedSteps.js';

/** Runs the seed steps that the running backend of the set `setName` has not had yet. */
export async function seedBackend(scope, setName) {
  const database = getDatabase();
  const outputDirectory = path.join(getWorkingDirectory(setName), 'demo');
  await mkdir(outputDirectory, { recursive: true });

  async function runImporter(importerArguments) {
    const command = [process.execPath, 'importer/index.js', ...importerArguments];
    const { failed, all } = await runProcess(scope, command, { cwd: ROOT_DIRECTORY, all: true });
    if (failed) throw new UsageError(`${all}\nThe import of the demo data failed.`);
  }

  for (const { name, seed } of SEED_STEPS) {
    // The marker is in the database, so it is saved and lost together with the step's data.
    const marker = database.collection('devSeedSteps').doc(name);
    if ((await marker.get()).exists) continue;
    console.log(`Seeding: ${name}`);
    await seed({ database, runImporter, outputDirectory, ports: getPorts(setName) });
    await marker.set({ completedAt: new Date() });
  }
}
