const ROOT_URI = 'file:///documents/offline';

/**
 * A `files` service in memory. `contents` maps each path to its bytes. A write beyond
 * `capacityBytes`, which a test can change, fails like one on a full disk.
 */
export function createFakeFiles({ capacityBytes = 64e9 } = {}) {
  const contents = new Map();
  const listPathsUnder = (prefix) => [...contents.keys()].filter((key) => key.startsWith(prefix));

  const files = {
    contents,
    capacityBytes,
    rootUri: ROOT_URI,
    countUsedBytes: () => [...contents.values()].reduce((sum, { length }) => sum + length, 0),
    getFreeBytes: async () => files.capacityBytes - files.countUsedBytes(),
    resolveUri: async (path) => (contents.has(path) ? `${ROOT_URI}/${path}` : null),
    read: async (path) => contents.get(path)?.slice() ?? null,
    async write(path, bytes) {
      if (files.countUsedBytes() + bytes.length > files.capacityBytes) {
        throw new Error(`ENOSPC: no space left to write ${path}`);
      }
      contents.set(path, bytes.slice());
    },
    async list(path) {
      const prefix = path && `${path}/`;
      const entries = listPathsUnder(prefix).map((key) => {
        const [name, childName] = key.slice(prefix.length).split('/');
        const isDirectory = childName !== undefined;
        return [name, { name, isDirectory, size: isDirectory ? 0 : contents.get(key).length }];
      });
      return [...new Map(entries).values()];
    },
    async removeFile(path) {
      contents.delete(path);
    },
    async removeDirectory(path) {
      for (const key of listPathsUnder(`${path}/`)) contents.delete(key);
    },
  };
  return files;
}
