import type { Database } from './database';
import type { DrugSearch } from './drugSearch';
import type { DocumentPicker, FileStorage, PdfRenderer, ShareSheet } from './files';
import type { Notifier } from './notifier';

export type Clock = { now(): Date };

export type LocaleProvider = {
  /** Returns the device's BCP 47 tag, such as `en-US`. */
  getLanguageTag(): string;
};

export type Services = {
  database: Database;
  notifier: Notifier;
  drugSearch: DrugSearch;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  fileStorage: FileStorage;
  documentPicker: DocumentPicker;
  clock: Clock;
  locale: LocaleProvider;
};
