import type {
  DocumentPicker,
  ExportFile,
  FileStorage,
  PdfRenderer,
  ShareSheet,
} from '../../src/shared/services/files';

/** `content` of a PDF is the HTML that it was rendered from. */
export type ExportedFile = ExportFile & { content: string };

export type FakeFileServices = {
  /** Content by absolute path. */
  fileStorage: FileStorage & { files: Map<string, string> };
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet & { sharedFiles: ExportedFile[]; sharedTexts: string[] };
  /** `pickFile` returns `nextFileText`, or cancels while that is null. */
  documentPicker: DocumentPicker & { savedFiles: ExportedFile[]; nextFileText: string | null };
};

const DOCUMENTS_DIRECTORY = '/documents/';
const CACHE_DIRECTORY = '/cache/';

/** The four services that share one in-memory file system. */
export const createFakeFileServices = (): FakeFileServices => {
  const files = new Map<string, string>();
  let renderCount = 0;

  const readFile = (path: string): string => {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return content;
  };
  const writeFile = (path: string, content: string): string => {
    files.set(path, content);
    return path;
  };
  const moveFile = (sourcePath: string, destinationPath: string): string => {
    const content = readFile(sourcePath);
    files.delete(sourcePath);
    return writeFile(destinationPath, content);
  };
  const deleteDirectory = (directory: string) =>
    [...files.keys()]
      .filter(path => path.startsWith(directory))
      .forEach(path => files.delete(path));
  const readExport = (file: ExportFile): ExportedFile => {
    if (!file.path.startsWith(CACHE_DIRECTORY)) {
      throw new Error(`path must be inside ${CACHE_DIRECTORY}, received ${file.path}`);
    }
    return { ...file, content: readFile(file.path) };
  };

  const services: FakeFileServices = {
    fileStorage: {
      files,
      moveToDocuments: async (sourcePath, relativePath) =>
        void moveFile(sourcePath, DOCUMENTS_DIRECTORY + relativePath),
      hasDocument: async relativePath => files.has(DOCUMENTS_DIRECTORY + relativePath),
      deleteDocument: async relativePath => void files.delete(DOCUMENTS_DIRECTORY + relativePath),
      deleteAllDocuments: async () => deleteDirectory(DOCUMENTS_DIRECTORY),
      copyDocumentToCache: async (relativePath, fileName) =>
        writeFile(CACHE_DIRECTORY + fileName, readFile(DOCUMENTS_DIRECTORY + relativePath)),
      moveToCache: async (sourcePath, fileName) => moveFile(sourcePath, CACHE_DIRECTORY + fileName),
      writeTextToCache: async (text, fileName) => writeFile(CACHE_DIRECTORY + fileName, text),
      clearCache: async () => deleteDirectory(CACHE_DIRECTORY),
    },
    pdfRenderer: {
      renderPdf: async html => writeFile(`${CACHE_DIRECTORY}render-${++renderCount}.pdf`, html),
    },
    shareSheet: {
      sharedFiles: [],
      sharedTexts: [],
      async shareFile(file) {
        services.shareSheet.sharedFiles.push(readExport(file));
        return true;
      },
      async shareText(message) {
        services.shareSheet.sharedTexts.push(message);
        return true;
      },
    },
    documentPicker: {
      savedFiles: [],
      nextFileText: null,
      async pickFile() {
        const text = services.documentPicker.nextFileText;
        return text === null
          ? null
          : { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
      },
      async saveFile(file) {
        services.documentPicker.savedFiles.push(readExport(file));
        return true;
      },
    },
  };
  return services;
};
