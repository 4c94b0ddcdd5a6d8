import { setUpPhone } from './fakeDevice/createFakeDevice';
import { fileServiceSetUps } from './fileServiceSetUps';

describe.each(fileServiceSetUps)('ShareSheet contract: %s', (_name, setUp) => {
  it('shares a cached file with its MIME type', async () => {
    const { shareSheet, fileStorage, sharedFiles } = await setUp();
    const path = await fileStorage.writeTextToCache('a,b', 'Payments #1 100%.csv');
    expect(await shareSheet.shareFile({ path, mimeType: 'text/csv' })).toBe(true);
    expect(sharedFiles).toEqual([{ path, mimeType: 'text/csv', content: 'a,b' }]);
  });

  it('shares a stored document through its cached copy', async () => {
    const { shareSheet, fileStorage, pdfRenderer, sharedFiles } = await setUp();
    await fileStorage.moveToDocuments(await pdfRenderer.renderPdf('Dear reviewer'), '1.pdf');
    const path = await fileStorage.copyDocumentToCache('1.pdf', 'letter.pdf');
    await shareSheet.shareFile({ path, mimeType: 'application/pdf' });
    expect(sharedFiles).toMatchObject([{ content: expect.stringContaining('Dear reviewer') }]);
  });

  it('shares text', async () => {
    const { shareSheet, sharedTexts } = await setUp();
    await shareSheet.shareText('Please send a letter of support.');
    expect(sharedTexts).toEqual(['Please send a letter of support.']);
  });
});

describe('phone share sheet', () => {
  it('resolves false when the user cancels', async () => {
    const { shareSheet, device } = await setUpPhone();
    device.share.isCancelled = true;
    expect(await shareSheet.shareText('text')).toBe(false);
  });
});
