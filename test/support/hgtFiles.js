import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

/** Writes a square grid of metres, north row first, as a `.hgt` or `.hgt.gz` file. */
export async function writeHgtFile(path, rows) {
  const bytes = Buffer.from(Int16Array.from(rows.flat()).buffer).swap16();
  await writeFile(path, path.endsWith('.gz') ? gzipSync(bytes) : bytes);
  return path;
}
