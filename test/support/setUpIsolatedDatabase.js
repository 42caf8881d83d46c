import { openIsolatedDatabase } from './openIsolatedDatabase.js';

/**
 * Returns a `{ database, now }` context that has an empty database for each test. No trigger runs
 * there, so a test calls the handlers itself. `advanceClock(ms)` moves `now` ahead of real time.
 */
export function setUpIsolatedDatabase() {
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
    context.database = openIsolatedDatabase();
  });
  afterEach(() => context.database.terminate());
  return context;
}

/** Runs `write`, and returns the `{ before, after }` that the trigger of `path` would receive. */
export async function captureChange(database, path, write) {
  const before = await database.doc(path).get();
  await write(before.ref);
  return { before, after: await before.ref.get() };
}
