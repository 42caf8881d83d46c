const DEFAULT_BUFFER_LENGTH = 4 * 1024 * 1024;

/**
 * Groups JSON records by key in `file`. Each flush appends one chunk per key, which starts with
 * the position of that key's previous chunk, so memory holds one position per key.
 *
 * @param maxBufferLength characters of JSON held in memory before a flush.
 */
export function createSpill(file, maxBufferLength = DEFAULT_BUFFER_LENGTH) {
  const lastChunks = new Map();
  const buffers = new Map();
  let bufferLength = 0;

  function flush() {
    for (const [key, texts] of buffers) {
      const previousChunk = JSON.stringify(lastChunks.get(key) ?? null);
      const bytes = Buffer.from(`[${previousChunk},[${texts.join(',')}]]`);
      lastChunks.set(key, [file.append(bytes), bytes.length]);
    }
    buffers.clear();
    bufferLength = 0;
  }

  return {
    append(key, record) {
      const text = JSON.stringify(record);
      if (buffers.has(key)) buffers.get(key).push(text);
      else buffers.set(key, [text]);
      bufferLength += text.length;
      if (bufferLength > maxBufferLength) flush();
    },

    listKeys: () => [...new Set([...lastChunks.keys(), ...buffers.keys()])].sort(),

    /** Returns the records of `key` in the order of their appending. */
    read(key) {
      const groups = [JSON.parse(`[${buffers.get(key)?.join(',') ?? ''}]`)];
      for (let chunk = lastChunks.get(key); chunk;) {
        const [offset, length] = chunk;
        const text = file.read(Buffer.allocUnsafe(length), offset).toString();
        const [previousChunk, records] = JSON.parse(text);
        groups.push(records);
        chunk = previousChunk;
      }
      return groups.reverse().flat();
    },
  };
}
