import { findFloorIndex } from '@embellie/domain/sortedSearch';
import { LRUCache } from 'lru-cache';

const RECORDS_PER_BLOCK = 32;
const CACHE_BYTES = 2 * 1024 * 1024;

/**
 * Stores `{ id, ... }` records as blocks of JSON in `file`. Memory holds the first id and offset
 * of each block, and a few recent blocks. Add records in ascending id order.
 */
export function createRecordStore(file) {
  const firstIds = [];
  const offsets = [0];
  const cache = new LRUCache({ maxSize: CACHE_BYTES });
  let openBlock = [];
  let recordCount = 0;

  const getBlockSize = (index) => offsets[index + 1] - offsets[index];
  const isOpenBlock = (index) => index === offsets.length - 1;

  function readBlock(index) {
    const bytes = file.read(Buffer.allocUnsafe(getBlockSize(index)), offsets[index]);
    return JSON.parse(bytes.toString());
  }

  function getCachedBlock(index) {
    let block = cache.get(index);
    if (!block) {
      block = readBlock(index);
      cache.set(index, block, { size: getBlockSize(index) });
    }
    return block;
  }

  return {
    addRecord(record) {
      if (openBlock.length === 0) firstIds.push(record.id);
      openBlock.push(record);
      recordCount += 1;
      if (openBlock.length < RECORDS_PER_BLOCK) return;
      file.append(Buffer.from(JSON.stringify(openBlock)));
      offsets.push(file.getSize());
      openBlock = [];
    },

    getRecord(id) {
      const index = findFloorIndex(firstIds, id);
      if (index < 0) return undefined;
      const block = isOpenBlock(index) ? openBlock : getCachedBlock(index);
      return block.find((record) => record.id === id);
    },

    *readRecords() {
      for (let index = 0; !isOpenBlock(index); index += 1) yield* readBlock(index);
      yield* openBlock;
    },

    countRecords: () => recordCount,
  };
}
