import { setUpPhone } from './fakeDevice/createFakeDevice';
import { fileServiceSetUps } from './fileServiceSetUps';

describe.each(fileServiceSetUps)('DocumentPicker contract: %s', (_name, setUp) => {
  it('resolves pickFile to null when the user cancels', async () => {
    const { documentPicker } = await setUp();
    expect(await documentPicker.pickFile()).toBeNull();
  });

  it.each(['', '{"name": "Peña’s 100% 💊"}', '\uFEFF{}\r\n'])('reads back %j', async text => {
    const { documentPicker, setPickableText } = await setUp();
    setPickableText(text);
    const file = await documentPicker.pickFile();
    expect(await file?.readText()).toBe(text);
  });

  it('reports the size in bytes', async () => {
    const { documentPicker, setPickableText } = await setUp();
    setPickableText('ñ');
    expect(await documentPicker.pickFile()).toMatchObject({ sizeBytes: 2 });
  });

  it('saves a file under its name and keeps the source', async () => {
    const { documentPicker, fileStorage, getSavedFiles, listFiles } = await setUp();
    const path = await fileStorage.writeTextToCache('{}', 'my backup.json');
    expect(await documentPicker.saveFile({ path, mimeType: 'application/json' })).toBe(true);
    expect(getSavedFiles()).toEqual([{ name: 'my backup.json', content: '{}' }]);
    expect(listFiles()).toEqual([path]);
  });
});

describe('phone document picker', () => {
  const saveBackup = async (fault: 'saveCancelled' | 'failedSave') => {
    const { documentPicker, fileStorage, device } = await setUpPhone();
    device.picker.fault = fault;
    const path = await fileStorage.writeTextToCache('{}', 'backup.json');
    return documentPicker.saveFile({ path, mimeType: 'application/json' });
  };

  it('measures and reads a file whose provider reports no size', async () => {
    const { documentPicker, device } = await setUpPhone();
    device.picker.nextFile = { content: '{}', isSizeReported: false };
    const file = await documentPicker.pickFile();
    expect([file?.sizeBytes, await file?.readText()]).toEqual([2, '{}']);
  });

  it('makes no local copy before readText', async () => {
    const { documentPicker, device } = await setUpPhone();
    const keepLocalCopy = jest.spyOn(device.picker.nativeModule, 'keepLocalCopy');
    device.picker.nextFile = { content: '{}' };
    await documentPicker.pickFile();
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('rejects readText when the local copy fails', async () => {
    const { documentPicker, device } = await setUpPhone();
    device.picker.nextFile = { content: '{}' };
    device.picker.fault = 'failedCopy';
    const file = await documentPicker.pickFile();
    await expect(file?.readText()).rejects.toThrow('keepLocalCopy');
  });

  it('rejects readText with URIError for bytes that are not UTF-8', async () => {
    const { documentPicker, device } = await setUpPhone();
    device.picker.nextFile = { content: Buffer.from([0xff, 0xd8, 0xff]) };
    const file = await documentPicker.pickFile();
    await expect(file?.readText()).rejects.toThrow(URIError);
  });

  it('resolves saveFile to false when the user cancels', async () => {
    expect(await saveBackup('saveCancelled')).toBe(false);
  });

  it('rejects saveFile when the result carries an error', async () => {
    await expect(saveBackup('failedSave')).rejects.toThrow('No output stream');
  });
});
