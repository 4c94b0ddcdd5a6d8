import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { readFile, stat } from 'react-native-fs';
import type { DocumentPicker, PickedFile } from '../shared/services/files';
import { getFileName, toFilePath, toFileUrl } from './fileSystem';
import { decodeUtf8Base64 } from './utf8Base64';

// The picked file's own name may contain health data.
const LOCAL_COPY_NAME = 'picked-file';

const ignoreCancellation = (error: unknown): null => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};

const copyToCache = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy resolved with status "error"');
  }
  return toFilePath(copy.localUri);
};

/** Copies the file on first use, so that the caller can refuse an oversized one without waiting. */
const createPickedFile = async (uri: string, reportedSize: number | null): Promise<PickedFile> => {
  // iOS moves the source, so a second copy would fail.
  let localPath: Promise<string> | undefined;
  const getLocalPath = () => (localPath ??= copyToCache(uri));

  const sizeBytes = reportedSize ?? (await stat(await getLocalPath())).size;
  return {
    sizeBytes,
    // Android reports the copy of an empty file as an error.
    readText: async () =>
      sizeBytes === 0 ? '' : decodeUtf8Base64(await readFile(await getLocalPath(), 'base64')),
  };
};

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Providers report a JSON file under several MIME types, so a filter would hide backups.
    const files = await pick({ type: types.allFiles }).catch(ignoreCancellation);
    return files && createPickedFile(files[0].uri, files[0].size);
  },

  async saveFile({ path, mimeType }) {
    const results = await saveDocuments({
      sourceUris: [toFileUrl(path)],
      fileName: getFileName(path),
      mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`saveDocuments resolved with error "${results[0].error}"`);
    }
    return results !== null;
  },
};
