import { posix } from 'node:path';
import { createFakeFileServices } from '../../dev/fakes/createFakeFileServices';
import { setUpPhone } from './fakeDevice/createFakeDevice';

const setUpFakeFileServices = async () => {
  const services = createFakeFileServices();
  const { fileStorage, shareSheet, documentPicker } = services;
  return {
    ...services,
    readText: (path: string) => fileStorage.files.get(path),
    listFiles: () => [...fileStorage.files.keys()],
    sharedFiles: shareSheet.sharedFiles,
    sharedTexts: shareSheet.sharedTexts,
    setPickableText: (text: string) => (documentPicker.nextFileText = text),
    getSavedFiles: () =>
      documentPicker.savedFiles.map(({ path, content }) => ({
        name: posix.basename(path),
        content,
      })),
  };
};

const setUpPhoneFileServices = async () => {
  const { device, ...services } = await setUpPhone();
  return {
    ...services,
    readText: device.fileSystem.readText,
    listFiles: device.fileSystem.listFiles,
    sharedFiles: device.share.sharedFiles,
    sharedTexts: device.share.sharedTexts,
    setPickableText: (content: string) => (device.picker.nextFile = { content }),
    getSavedFiles: () => device.picker.savedFiles,
  };
};

/** Both implementations of the four file services, with the same inspection functions. */
export const fileServiceSetUps = [
  ['fake', setUpFakeFileServices],
  ['phone', setUpPhoneFileServices],
] as const;
