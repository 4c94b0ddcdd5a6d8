import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../shared/services/files';
import { toFileUrl } from './fileSystem';

const openShareSheet = async (options: ShareOptions): Promise<boolean> => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
};

export const shareSheet: ShareSheet = {
  // Android shares a path without a scheme as text, and the `urls` option can hide Print.
  shareFile: ({ path, mimeType }) => openShareSheet({ url: toFileUrl(path), type: mimeType }),
  shareText: message => openShareSheet({ message }),
};
