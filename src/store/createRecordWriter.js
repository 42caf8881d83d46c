import pLimit from 'p-limit';

/**
 * Buffers changed records and writes them in order. Changes staged in the same tick share one
 * `multiSet`, so an edit and its queued write are stored together.
 */
export function createRecordWriter(storage) {
  const stagedValues = new Map();
  const runInOrder = pLimit(1);

  async function writeStagedValues() {
    const entries = [...stagedValues];
    const pairs = entries
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, JSON.stringify(value)]);
    const removedKeys = entries.filter(([, value]) => value === undefined).map(([key]) => key);

    if (pairs.length > 0) await storage.multiSet(pairs);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);

    for (const [key, value] of entries) {
      if (stagedValues.get(key) === value) stagedValues.delete(key);
    }
  }

  return {
    /** Stages `value` for `key`; `undefined` removes the record. */
    stage: (key, value) => stagedValues.set(key, value),
    /** Resolves once every staged record is stored. After a failure they stay staged. */
    flush: () => runInOrder(writeStagedValues),
  };
}
