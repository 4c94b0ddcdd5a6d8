import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import type { FakeFileSystem } from './createFakeFileSystem';

type PickableFile = { content: string | Buffer; isSizeReported?: boolean };
type SaveOptions = { sourceUris: string[]; fileName?: string; copy?: boolean };
type Fault = 'none' | 'saveCancelled' | 'failedSave' | 'failedCopy';

const isIos = Platform.OS === 'ios';
const PROVIDER_MIME_TYPE = 'application/octet-stream';
const ALL_FILES_TYPE = isIos ? 'public.item' : '*/*';

const createCancellation = () =>
  Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' });

/** The RNDocumentPicker module. */
export const createFakePicker = (fileSystem: FakeFileSystem) => {
  const inboxPath = `${fileSystem.directories.temporary}/com.covertrail.app-Inbox/my backup.json`;

  const copyPickedFile = (fileName: string) => {
    const content = picker.nextFile?.content ?? '';
    const isSourceUnreadable = isIos ? !fileSystem.hasFile(inboxPath) : content.length === 0;
    if (picker.fault === 'failedCopy' || isSourceUnreadable) {
      return { status: 'error', copyError: 'No data was copied to the destination file' };
    }
    const path = `${fileSystem.directories.cache}/${randomUUID()}/${fileName}`;
    fileSystem.writeFile(path, content);
    if (isIos) {
      fileSystem.deleteFile(inboxPath);
    }
    return { status: 'success', localUri: pathToFileURL(path).href };
  };

  const picker = {
    fault: 'none' as Fault,
    /** Null cancels the dialog. */
    nextFile: null as PickableFile | null,
    savedFiles: [] as { name: string; content: string }[],
    nativeModule: {
      async pick({ type }: { type: string[] }) {
        if (!picker.nextFile || !type.includes(ALL_FILES_TYPE)) {
          throw createCancellation();
        }
        const { content, isSizeReported = true } = picker.nextFile;
        if (isIos) {
          fileSystem.writeFile(inboxPath, content);
        }
        const uri = isIos ? pathToFileURL(inboxPath).href : 'content://documents/1';
        const size = isSizeReported ? Buffer.byteLength(content) : null;
        return [{ uri, size, name: 'my backup.json', type: PROVIDER_MIME_TYPE }];
      },
      /** Resolves even if the copy fails. */
      keepLocalCopy: async ({ files }: { files: { fileName: string }[] }) =>
        files.map(({ fileName }) => copyPickedFile(fileName)),
      /** Android only: the result is the argument of `writeDocuments`. */
      saveDocument: async (options: SaveOptions) => options,
      async writeDocuments({ sourceUris: [sourceUri], fileName, copy }: SaveOptions) {
        if (picker.fault === 'saveCancelled') {
          throw createCancellation();
        }
        if (picker.fault === 'failedSave') {
          return [{ error: 'No output stream found for destination file' }];
        }
        const path = fileURLToPath(sourceUri);
        const name = isIos ? posix.basename(path) : (fileName ?? '(invalid)');
        picker.savedFiles.push({ name, content: fileSystem.readText(path) });
        if (isIos && !copy) {
          fileSystem.deleteFile(path);
        }
        return [{ name, error: null }];
      },
    },
  };
  return picker;
};
