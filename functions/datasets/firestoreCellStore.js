// Leaves room for the document's name and fields under Firestore's 1 MiB limit.
const MAX_PART_BYTES = 900_000;
// A commit request holds at most 10 MiB.
const MAX_BATCH_BYTES = 3_000_000;
const MAX_BATCH_WRITES = 400;

/**
 * Stores cells at `datasets/{version}/cells/{layer}:{key}:{part}`. A cell that overflows one
 * document is split into parts, and the first part gives their count.
 */
export function createFirestoreCellStore(database, collectionName = 'datasets') {
  const datasets = database.collection(collectionName);
  const getPartReference = ({ version, layer, key }, partIndex) =>
    datasets.doc(`${version}/cells/${layer}:${encodeURIComponent(key)}:${partIndex}`);

  async function readCell(address) {
    const firstPart = (await getPartReference(address, 0).get()).data();
    if (!firstPart) return null;
    const otherReferences = Array.from({ length: firstPart.partCount - 1 }, (_, index) =>
      getPartReference(address, index + 1),
    );
    const otherParts = otherReferences.length > 0 ? await database.getAll(...otherReferences) : [];
    // The copy starts at offset 0 of its own buffer, so decoders can lay typed arrays over it.
    return new Uint8Array(
      Buffer.concat([firstPart.bytes, ...otherParts.map((part) => part.get('bytes'))]),
    );
  }

  function createWriter(version) {
    let parts = [];
    let byteCount = 0;

    async function flush() {
      const batch = database.batch();
      for (const { reference, data } of parts) batch.set(reference, data);
      parts = [];
      byteCount = 0;
      await batch.commit();
    }

    async function writeCell(layer, key, bytes) {
      const partCount = Math.max(1, Math.ceil(bytes.length / MAX_PART_BYTES));
      for (let index = 0; index < partCount; index += 1) {
        const part = bytes.subarray(index * MAX_PART_BYTES, (index + 1) * MAX_PART_BYTES);
        const reference = getPartReference({ version, layer, key }, index);
        parts.push({ reference, data: { partCount, bytes: Buffer.from(part) } });
        byteCount += part.length;
        if (byteCount >= MAX_BATCH_BYTES || parts.length >= MAX_BATCH_WRITES) await flush();
      }
    }

    return { writeCell, close: flush };
  }

  return {
    readCell,
    createWriter,
    listVersions: async () => (await datasets.listDocuments()).map(({ id }) => id),
    deleteVersion: (version) => database.recursiveDelete(datasets.doc(version)),
  };
}
