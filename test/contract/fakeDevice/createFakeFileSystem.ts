import { posix } from 'node:path';
import { Platform } from 'react-native';

type Attributes = { NSFileProtectionKey?: string; NSURLIsExcludedFromBackupKey?: boolean };
type Entry = { content: Buffer | null; attributes: Attributes };

const isIos = Platform.OS === 'ios';

/** The RNFSManager module. A directory is an entry whose `content` is null. */
export const createFakeFileSystem = (containerPath: string) => {
  const directories = {
    documents: `${containerPath}/Documents`,
    library: `${containerPath}/Library`,
    cache: `${containerPath}/Caches`,
    temporary: isIos ? `${containerPath}/tmp` : `${containerPath}/Caches`,
  };
  const entries = new Map<string, Entry>();
  const normalizePath = (path: string) => posix.resolve(path);

  const getEntry = (path: string): Entry => {
    const entry = entries.get(normalizePath(path));
    if (!entry) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return entry;
  };
  const createDirectory = (path: string, attributes: Attributes = {}) => {
    if (path !== '/') {
      createDirectory(posix.dirname(path));
      const previousAttributes = entries.get(path)?.attributes;
      entries.set(path, { content: null, attributes: { ...previousAttributes, ...attributes } });
    }
  };
  const writeEntry = (path: string, content: Buffer, attributes: Attributes) => {
    getEntry(posix.dirname(path));
    // Android 9 and older overwrite without truncating.
    const remainder = isIos ? undefined : entries.get(path)?.content?.subarray(content.length);
    entries.set(path, {
      content: Buffer.concat([content, remainder ?? Buffer.alloc(0)]),
      attributes,
    });
  };
  const copyEntry = (sourcePath: string, path: string, attributes: Attributes) => {
    if (isIos && entries.has(path)) {
      throw new Error(`An item with the same name already exists at '${path}'`);
    }
    writeEntry(path, getEntry(sourcePath).content as Buffer, attributes);
  };
  const deleteEntry = (path: string) => {
    getEntry(path);
    [...entries.keys()]
      .filter(entryPath => entryPath === path || entryPath.startsWith(`${path}/`))
      .forEach(entryPath => entries.delete(entryPath));
  };
  Object.values(directories).forEach(path => createDirectory(path));

  const fileSystem = {
    directories,
    freeBytes: 1_000_000_000,
    hasFile: (path: string) => entries.has(normalizePath(path)),
    listFiles: () => [...entries].filter(([, { content }]) => content).map(([path]) => path),
    readText: (path: string) => String(getEntry(path).content),
    getAttributes: (path: string) => getEntry(path).attributes,
    deleteFile: deleteEntry,
    writeFile(path: string, content: string | Buffer) {
      createDirectory(posix.dirname(path));
      entries.set(path, { content: Buffer.from(content), attributes: {} });
    },
    nativeModule: {
      RNFSDocumentDirectoryPath: directories.documents,
      RNFSLibraryDirectoryPath: isIos ? directories.library : undefined,
      RNFSCachesDirectoryPath: directories.cache,
      RNFSTemporaryDirectoryPath: directories.temporary + (isIos ? '/' : ''),
      addListener: () => undefined,
      removeListeners: () => undefined,
      getFSInfo: async () => ({ freeSpace: fileSystem.freeBytes }),
      exists: async (path: string) => fileSystem.hasFile(path),
      stat: async (path: string) => ({ size: getEntry(path).content?.length }),
      mkdir: async (path: string, attributes: Attributes) => createDirectory(path, attributes),
      unlink: async (path: string) => deleteEntry(path),
      readFile: async (path: string) => getEntry(path).content?.toString('base64'),
      writeFile: async (path: string, base64: string, attributes: Attributes) =>
        writeEntry(path, Buffer.from(base64, 'base64'), attributes),
      copyFile: async (sourcePath: string, path: string, attributes: Attributes) =>
        copyEntry(sourcePath, path, attributes),
      async moveFile(sourcePath: string, path: string, attributes: Attributes) {
        copyEntry(sourcePath, path, attributes);
        deleteEntry(sourcePath);
      },
      async readDir(directory: string) {
        getEntry(directory);
        return [...entries.keys()]
          .filter(path => posix.dirname(path) === normalizePath(directory))
          .map(path => ({ path, name: posix.basename(path) }));
      },
    },
  };
  return fileSystem;
};

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
