import { exists, getFSInfo, unlink } from 'react-native-fs';
import { StorageFullError } from '../shared/services/files';

// Left free after an export, so that SQLite can still write its journal.
const RESERVED_BYTES = 5_000_000;

/** `unlink` deletes a directory recursively, and rejects for a missing path. */
export const deleteIfExists = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Checks before a write, because iOS reports a write to a full disk as ENOENT or not at all. */
export const assertFreeSpace = async (sizeBytes: number): Promise<void> => {
  const { freeSpace } = await getFSInfo();
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  if (freeSpace < requiredBytes) {
    throw new StorageFullError(`freeSpace must be ${requiredBytes} or more, received ${freeSpace}`);
  }
};

export const getParentDirectory = (path: string): string => path.slice(0, path.lastIndexOf('/'));

export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const toFileUrl = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toFilePath = (fileUrl: string): string =>
  decodeURIComponent(fileUrl.replace(/^file:\/\//, ''));
