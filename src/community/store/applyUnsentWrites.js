import { QUEUED_SERVER_TIMESTAMP } from '../../store/writeQueueSlice.js';

/** A server timestamp is unknown until the write is sent, and becomes null. */
function toPlainValue(value) {
  if (value?.timestampMs === undefined) return value;
  return value.timestampMs === QUEUED_SERVER_TIMESTAMP.timestampMs ? null : value.timestampMs;
}

function toPlainFields(data) {
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [name, toPlainValue(value)]),
  );
}

/**
 * Returns the documents `items` of `collectionName` as they will be once the queued `writes` are
 * sent. New documents come first, and a written one has `isUnsent`.
 */
export function applyUnsentWrites(items, writes, collectionName) {
  let result = items;
  for (const { type, path, data } of writes) {
    const [writtenCollection, id] = path.split('/');
    if (writtenCollection !== collectionName) continue;

    const written = data && { ...toPlainFields(data), id, isUnsent: true };
    if (type === 'update') {
      result = result.map((item) => (item.id === id ? { ...item, ...written } : item));
    } else {
      const otherItems = result.filter((item) => item.id !== id);
      result = type === 'delete' ? otherItems : [written, ...otherItems];
    }
  }
  return result;
}
