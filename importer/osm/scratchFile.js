import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Opens an anonymous file in the temporary directory (`TMPDIR`). It is unlinked at once, so the
 * system frees its space on `close` or when the process ends, even if it is killed.
 */
export function openScratchFile() {
  const directory = mkdtempSync(join(tmpdir(), 'embellie-import-'));
  const descriptor = openSync(join(directory, 'scratch'), 'w+');
  rmSync(directory, { recursive: true });
  let size = 0;

  function write(bytes, offset) {
    for (let index = 0; index < bytes.length;) {
      index += writeSync(descriptor, bytes, index, bytes.length - index, offset + index);
    }
    size = Math.max(size, offset + bytes.length);
  }

  return {
    write,
    /** Writes `bytes` at the end of the file and returns their offset. */
    append(bytes) {
      const offset = size;
      write(bytes, offset);
      return offset;
    },
    /** Fills `target` from `offset` and returns it. */
    read(target, offset) {
      readSync(descriptor, target, 0, target.length, offset);
      return target;
    },
    getSize: () => size,
    close: () => closeSync(descriptor),
  };
}
