import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from 'react-native-fs';
import type { FileStorage } from '../shared/services/files';
import { TEMPORARY_PDF_PREFIX } from './createPdfRenderer';
import { assertFreeSpace, deleteIfExists, getParentDirectory } from './fileSystem';
import { encodeUtf8Base64 } from './utf8Base64';

const DOCUMENTS_DIRECTORY = `${DocumentDirectoryPath}/documents`;
const EXPORTS_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The document picker copies each file into a cache directory named with a UUID. On iOS, the
// system first copies it into a temporary directory named <bundle identifier>-Inbox.
const PICKER_DIRECTORY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$|-Inbox$/i;

// iOS only: the file cannot be read while the device is locked.
const FILE_PROTECTION = { NSFileProtectionKey: 'NSFileProtectionComplete' };

const resolvePath = (directory: string, relativePath: string): string => {
  if (relativePath.split('/').some(segment => segment === '' || segment === '..')) {
    throw new RangeError('relativePath must not have an empty or ".." segment');
  }
  return `${directory}/${relativePath}`;
};

/** iOS does not copy or move over an existing file, and Android 9 does not truncate one. */
const prepareDestination = async (directory: string, relativePath: string): Promise<string> => {
  const path = resolvePath(directory, relativePath);
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(getParentDirectory(path));
  await deleteIfExists(path);
  return path;
};

/** Other entries of `directory` belong to the system and to the WebView. */
const deleteLibraryLeftovers = async (directory: string): Promise<void> => {
  for (const { name, path } of await readDir(directory)) {
    if (name.startsWith(TEMPORARY_PDF_PREFIX) || PICKER_DIRECTORY_PATTERN.test(name)) {
      await deleteIfExists(path);
    }
  }
};

export const fileStorage: FileStorage = {
  async moveToDocuments(sourcePath, relativePath) {
    const path = await prepareDestination(DOCUMENTS_DIRECTORY, relativePath);
    await moveFile(sourcePath, path, FILE_PROTECTION);
  },

  hasDocument: async relativePath => exists(resolvePath(DOCUMENTS_DIRECTORY, relativePath)),

  deleteDocument: async relativePath =>
    deleteIfExists(resolvePath(DOCUMENTS_DIRECTORY, relativePath)),

  deleteAllDocuments: () => deleteIfExists(DOCUMENTS_DIRECTORY),

  async copyDocumentToCache(relativePath, fileName) {
    const sourcePath = resolvePath(DOCUMENTS_DIRECTORY, relativePath);
    await assertFreeSpace((await stat(sourcePath)).size);
    const path = await prepareDestination(EXPORTS_DIRECTORY, fileName);
    await copyFile(sourcePath, path, FILE_PROTECTION);
    return path;
  },

  async moveToCache(sourcePath, fileName) {
    const path = await prepareDestination(EXPORTS_DIRECTORY, fileName);
    await moveFile(sourcePath, path, FILE_PROTECTION);
    return path;
  },

  async writeTextToCache(text, fileName) {
    const base64 = encodeUtf8Base64(text);
    await assertFreeSpace(base64.length);
    const path = await prepareDestination(EXPORTS_DIRECTORY, fileName);
    await writeFile(path, base64, { encoding: 'base64', ...FILE_PROTECTION });
    return path;
  },

  async clearCache() {
    await deleteIfExists(EXPORTS_DIRECTORY);
    await deleteLibraryLeftovers(CachesDirectoryPath);
    await deleteLibraryLeftovers(TemporaryDirectoryPath);
  },
};
