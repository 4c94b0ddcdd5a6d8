import initSqlJs from 'sql.js';
import type { Services } from '../../../src/shared/services/services';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeHtmlToPdf } from './createFakeHtmlToPdf';
import { createFakeNotifee } from './createFakeNotifee';
import { createFakePicker } from './createFakePicker';
import { createFakeShare } from './createFakeShare';
import { createFakeSqlite } from './createFakeSqlite';

const sqlJsPromise = initSqlJs();

/**
 * Fakes of the native half of each device library, written from its native source. The space in
 * the container path exercises URL encoding.
 */
export const createFakeDevice = async (containerPath = '/app container') => {
  const fileSystem = createFakeFileSystem(containerPath);
  return {
    fileSystem,
    sqlite: createFakeSqlite(await sqlJsPromise, fileSystem),
    notifee: createFakeNotifee(),
    htmlToPdf: createFakeHtmlToPdf(fileSystem),
    share: createFakeShare(fileSystem),
    picker: createFakePicker(fileSystem),
    languageTags: ['en-US'],
  };
};

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** Discards all JavaScript module state, as a new process does, and links `device`. */
export const linkNativeModules = (device: FakeDevice): void => {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, {
    RNFSManager: device.fileSystem.nativeModule,
    SQLite: device.sqlite.nativeModule,
    NotifeeApiModule: device.notifee.nativeModule,
    HtmlToPdf: device.htmlToPdf.nativeModule,
    RNShare: device.share.nativeModule,
    RNDocumentPicker: device.picker.nativeModule,
    RNLocalize: { getLocales: () => device.languageTags.map(languageTag => ({ languageTag })) },
  });
};

/** Loads the phone adapters, and the libraries' real JavaScript, on `device`. */
export const loadNativeServices = (device: FakeDevice): Omit<Services, 'drugSearch'> => {
  linkNativeModules(device);
  return require('../../../src/native/createNativeServices').createNativeServices();
};

export const setUpPhone = async () => {
  const device = await createFakeDevice();
  return { device, ...loadNativeServices(device) };
};
