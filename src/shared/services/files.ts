export type MimeType = 'application/pdf' | 'application/json' | 'text/csv';

/** A file in the export cache, the only directory that Android lets the app share. */
export type ExportFile = { path: string; mimeType: MimeType };

export type PdfRenderer = {
  /** Renders `html` as US Letter with one-inch margins. Resolves to a temporary file path. */
  renderPdf(html: string): Promise<string>;
};

/**
 * Documents persist and are addressed by `relativePath`, because the iOS container path changes
 * between app updates. The export cache is temporary. Every write replaces an existing file.
 */
export type FileStorage = {
  moveToDocuments(sourcePath: string, relativePath: string): Promise<void>;
  hasDocument(relativePath: string): Promise<boolean>;
  /** Resolves even if `relativePath` does not exist. */
  deleteDocument(relativePath: string): Promise<void>;
  deleteAllDocuments(): Promise<void>;
  /** The three cache writers resolve to the absolute path of the cached file. */
  copyDocumentToCache(relativePath: string, fileName: string): Promise<string>;
  moveToCache(sourcePath: string, fileName: string): Promise<string>;
  writeTextToCache(text: string, fileName: string): Promise<string>;
  /** Deletes cached exports, copies of picked files and temporary PDFs. */
  clearCache(): Promise<void>;
};

export type ShareSheet = {
  /** Resolves false when the user cancels. True does not prove delivery. */
  shareFile(file: ExportFile): Promise<boolean>;
  shareText(message: string): Promise<boolean>;
};

export type PickedFile = {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
};

export type DocumentPicker = {
  /** Offers files of every type. Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system Save As dialog. Resolves false when the user cancels. */
  saveFile(file: ExportFile): Promise<boolean>;
};

/** Thrown by `FileStorage` and `PdfRenderer` when the device has too little free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
