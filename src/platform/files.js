import { Directory, File, Paths } from 'expo-file-system';

// config/plugins/withoutOfflineBackup.cjs names the same directory.
const ROOT_DIRECTORY_NAME = 'offline';
const TEMPORARY_FILE_NAME = 'write.tmp';

/**
 * Returns the `files` service: the offline directory, which the system never purges. Paths are
 * relative to it, because iOS can move the app's container.
 */
export function createFileService() {
  const root = new Directory(Paths.document, ROOT_DIRECTORY_NAME);

  return {
    rootUri: root.uri.replace(/\/$/, ''),

    getFreeBytes: async () => Paths.availableDiskSpace,

    /** Resolves to a URI that an image can load, or to null when there is no file. */
    async resolveUri(path) {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },

    /** Resolves to the bytes, or to null when there is no file. */
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },

    /** Creates or replaces a file, which is never seen half written. */
    async write(path, bytes) {
      const file = new File(root, path);
      const temporaryFile = new File(root, TEMPORARY_FILE_NAME);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      temporaryFile.moveSync(file, { overwrite: true });
    },

    /** Resolves to `{ name, isDirectory, size }` for each child; none if the directory is missing. */
    async list(path) {
      const directory = new Directory(root, path);
      if (!directory.exists) return [];
      return directory.list().map((entry) => {
        const isDirectory = entry instanceof Directory;
        return { name: entry.name, isDirectory, size: isDirectory ? 0 : entry.size };
      });
    },

    removeFile: async (path) => new File(root, path).delete(),

    removeDirectory: async (path) => new Directory(root, path).delete(),
  };
}
