// The `files` service (see src/platform/files.js) on the browser's private file system.
const ROOT_URI = 'opfs://offline';

const splitPath = (path) => path.split('/').filter(Boolean);

async function openDirectory(segments, options) {
  let directory = await navigator.storage.getDirectory();
  for (const name of segments) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

async function openFile(path, options) {
  const segments = splitPath(path);
  const directory = await openDirectory(segments.slice(0, -1), options);
  return directory.getFileHandle(segments.at(-1), options);
}

function ignoreMissingEntry(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

async function readBlob(path) {
  const handle = await openFile(path).catch(ignoreMissingEntry);
  return handle && handle.getFile();
}

async function describeEntry(handle) {
  const isDirectory = handle.kind === 'directory';
  return { name: handle.name, isDirectory, size: isDirectory ? 0 : (await handle.getFile()).size };
}

async function removeEntry(path) {
  const segments = splitPath(path);
  const directory = await openDirectory(segments.slice(0, -1));
  await directory.removeEntry(segments.at(-1), { recursive: true });
}

export const files = {
  rootUri: ROOT_URI,
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  async resolveUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(new Blob([await blob.arrayBuffer()]));
  },
  async read(path) {
    const blob = await readBlob(path);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  async write(path, bytes) {
    const handle = await openFile(`${crypto.randomUUID()}.tmp`, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes);
    await stream.close();
    const segments = splitPath(path);
    await handle.move(
      await openDirectory(segments.slice(0, -1), { create: true }),
      segments.at(-1),
    );
  },
  async list(path) {
    const directory = await openDirectory(splitPath(path)).catch(ignoreMissingEntry);
    return directory ? Array.fromAsync(directory.values(), describeEntry) : [];
  },
  removeFile: removeEntry,
  removeDirectory: removeEntry,
};

/** Gives the map stand-in the image behind a URI under `rootUri`. */
export const resolveTileFile = (uri) => files.resolveUri(uri.replace(ROOT_URI, ''));
