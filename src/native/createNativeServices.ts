import type { Services } from '../shared/services/services';
import { createNotifeeNotifier } from './createNotifeeNotifier';
import { createPdfRenderer } from './createPdfRenderer';
import { createSqliteDatabase } from './createSqliteDatabase';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { locale } from './locale';
import { shareSheet } from './shareSheet';

export const createNativeServices = (): Omit<Services, 'drugSearch'> => ({
  database: createSqliteDatabase(),
  notifier: createNotifeeNotifier(),
  pdfRenderer: createPdfRenderer(),
  fileStorage,
  shareSheet,
  documentPicker,
  clock: { now: () => new Date() },
  locale,
});
