import { posix } from 'node:path';
import type { FileStorage, PdfRenderer } from '../../src/shared/services/files';
import { setUpPhone } from './fakeDevice/createFakeDevice';
import { fileServiceSetUps } from './fileServiceSetUps';

const DOCUMENT_PATH = 'letters/version-1.pdf';

const storeDocument = async (
  { fileStorage, pdfRenderer }: { fileStorage: FileStorage; pdfRenderer: PdfRenderer },
  html = 'letter',
) => fileStorage.moveToDocuments(await pdfRenderer.renderPdf(html), DOCUMENT_PATH);

describe.each(fileServiceSetUps)('FileStorage contract: %s', (_name, setUp) => {
  it('has a document after moveToDocuments', async () => {
    const services = await setUp();
    await storeDocument(services);
    expect(await services.fileStorage.hasDocument(DOCUMENT_PATH)).toBe(true);
  });

  it('replaces an existing document', async () => {
    const services = await setUp();
    await storeDocument(services, 'first, longer letter');
    await storeDocument(services, 'second');
    const path = await services.fileStorage.copyDocumentToCache(DOCUMENT_PATH, 'letter.pdf');
    expect(services.readText(path)).toMatch(/^second(<style>.*<\/style>)?$/);
  });

  it('has no document after deleteDocument', async () => {
    const services = await setUp();
    await storeDocument(services);
    await services.fileStorage.deleteDocument(DOCUMENT_PATH);
    expect(await services.fileStorage.hasDocument(DOCUMENT_PATH)).toBe(false);
  });

  it('resolves deleteDocument for a missing document', async () => {
    const { fileStorage } = await setUp();
    await expect(fileStorage.deleteDocument(DOCUMENT_PATH)).resolves.toBeUndefined();
  });

  it('leaves no file after deleteAllDocuments', async () => {
    const services = await setUp();
    await storeDocument(services);
    await services.fileStorage.deleteAllDocuments();
    expect(services.listFiles()).toEqual([]);
  });

  it('rejects copyDocumentToCache for a missing document', async () => {
    const { fileStorage } = await setUp();
    await expect(fileStorage.copyDocumentToCache(DOCUMENT_PATH, 'a.pdf')).rejects.toThrow('ENOENT');
  });

  it('leaves only the named file after moveToCache', async () => {
    const { fileStorage, pdfRenderer, listFiles } = await setUp();
    await fileStorage.moveToCache(await pdfRenderer.renderPdf('text'), 'statement.pdf');
    expect(listFiles().map(path => posix.basename(path))).toEqual(['statement.pdf']);
  });

  it('writes text as UTF-8', async () => {
    const { fileStorage, readText } = await setUp();
    const text = '\uFEFFPeña’s 100% 💊 %41\r\n';
    expect(readText(await fileStorage.writeTextToCache(text, 'payments.csv'))).toBe(text);
  });

  it('replaces a longer cached file completely', async () => {
    const { fileStorage, readText } = await setUp();
    await fileStorage.writeTextToCache('{"payments": []}', 'backup.json');
    expect(readText(await fileStorage.writeTextToCache('{}', 'backup.json'))).toBe('{}');
  });

  it('deletes exports, temporary PDFs and picked files in clearCache', async () => {
    const { fileStorage, pdfRenderer, documentPicker, setPickableText, listFiles } = await setUp();
    await fileStorage.writeTextToCache('{}', 'backup.json');
    await pdfRenderer.renderPdf('letter');
    setPickableText('{}');
    await (await documentPicker.pickFile())?.readText();
    await documentPicker.pickFile();
    await fileStorage.clearCache();
    expect(listFiles()).toEqual([]);
  });

  it('keeps documents in clearCache', async () => {
    const services = await setUp();
    await storeDocument(services);
    await services.fileStorage.clearCache();
    expect(await services.fileStorage.hasDocument(DOCUMENT_PATH)).toBe(true);
  });
});

describe('phone file storage', () => {
  const setUpStoredDocument = async () => {
    const phone = await setUpPhone();
    await storeDocument(phone);
    const { fileSystem } = phone.device;
    return { ...phone, fileSystem, directory: `${fileSystem.directories.documents}/documents` };
  };

  it('excludes the documents directory from iCloud backup', async () => {
    const { fileSystem, directory } = await setUpStoredDocument();
    expect(fileSystem.getAttributes(directory).NSURLIsExcludedFromBackupKey).toBe(true);
  });

  it('sets complete file protection on a document', async () => {
    const { fileSystem, directory } = await setUpStoredDocument();
    expect(fileSystem.getAttributes(`${directory}/${DOCUMENT_PATH}`)).toEqual({
      NSFileProtectionKey: 'NSFileProtectionComplete',
    });
  });

  it('keeps cache entries that belong to the system', async () => {
    const { fileStorage, device } = await setUpPhone();
    const systemPath = `${device.fileSystem.directories.cache}/WebView/index`;
    device.fileSystem.writeFile(systemPath, '');
    await fileStorage.clearCache();
    expect(device.fileSystem.listFiles()).toEqual([systemPath]);
  });

  it.each(['', '../Library', '/letters'])('rejects relativePath %j', async relativePath => {
    const { fileStorage } = await setUpPhone();
    await expect(fileStorage.deleteDocument(relativePath)).rejects.toThrow(RangeError);
  });

  it.each([
    ['writeTextToCache', '{}'],
    ['copyDocumentToCache', DOCUMENT_PATH],
  ] as const)('rejects %s with StorageFullError on a full disk', async (methodName, source) => {
    const { fileStorage, fileSystem } = await setUpStoredDocument();
    fileSystem.freeBytes = 100_000;
    await expect(fileStorage[methodName](source, 'export')).rejects.toMatchObject({
      name: 'StorageFullError',
    });
  });
});
