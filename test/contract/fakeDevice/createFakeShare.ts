import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import type { ExportedFile } from '../../../dev/fakes/createFakeFileServices';
import type { MimeType } from '../../../src/shared/services/files';
import type { FakeFileSystem } from './createFakeFileSystem';

type ShareOptions = { url?: string; urls?: string[]; type: MimeType; message?: string };

/** The RNShare module. */
export const createFakeShare = (fileSystem: FakeFileSystem) => {
  const shareFileUrl = (url: string, mimeType: MimeType) => {
    const path = fileURLToPath(url);
    if (Platform.OS === 'android' && !path.startsWith(`${fileSystem.directories.cache}/`)) {
      throw new Error(`Failed to find configured root that contains ${path}`);
    }
    share.sharedFiles.push({ path, mimeType, content: fileSystem.readText(path) });
  };

  const share = {
    isCancelled: false,
    sharedFiles: [] as ExportedFile[],
    sharedTexts: [] as string[],
    nativeModule: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      async open({ type, message, ...options }: ShareOptions) {
        // On iOS, the library's JavaScript moves `url` into `urls`.
        const url = Platform.OS === 'ios' ? options.urls?.[0] : options.url;
        if (share.isCancelled) {
          return { success: false, message: 'CANCELED' };
        }
        if (url?.startsWith('file://')) {
          shareFileUrl(url, type);
        } else {
          // A path without a scheme is shared as text.
          share.sharedTexts.push(url ?? message ?? '');
        }
        return { success: true, message: '' };
      },
    },
  };
  return share;
};
