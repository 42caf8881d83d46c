import { openIsolatedDatabase } from './openIsolatedDatabase.js';

async function clearProject(projectId) {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
  const body = await response.text();
  if (!response.ok) throw new Error(`Clearing ${projectId} failed: ${body}`);
}

/**
 * Returns a `{ database, now }` context that has an empty database for each test. No trigger runs
 * there, so a test calls the handlers itself. `advanceClock(ms)` moves `now` ahead of real time.
 */
export function setUpIsolatedDatabase() {
  // The emulator takes ten times longer to create a project than to clear one.
  let projectId;
  let clockOffsetMs;
  const context = {
    now: () => Date.now() + clockOffsetMs,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    readStored: async (path) => (await context.database.doc(path).get()).data(),
    countStored: async (name) => (await context.database.collection(name).get()).size,
  };
  beforeEach(() => {
    clockOffsetMs = 0;
    context.database = openIsolatedDatabase(projectId);
    projectId = context.database.projectId;
  });
  afterEach(async () => {
    await context.database.terminate();
    await clearProject(projectId);
  });
  return context;
}

/** Runs `write`, and returns the `{ before, after }` that the trigger of `path` would receive. */
export async function captureChange(database, path, write) {
  const before = await database.doc(path).get();
  await write(before.ref);
  return { before, after: await before.ref.get() };
}
