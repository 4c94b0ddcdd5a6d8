import { Platform } from 'react-native';
import { setUpPhone } from './fakeDevice/createFakeDevice';
import { fileServiceSetUps } from './fileServiceSetUps';

const HTML = '<style>@page { size: letter; margin: 1in; }</style><p>Reference PA#40417</p>';

afterEach(() => jest.useRealTimers());

describe.each(fileServiceSetUps)('PdfRenderer contract: %s', (_name, setUp) => {
  it('resolves to the path of the rendered file', async () => {
    const { pdfRenderer, readText } = await setUp();
    expect(readText(await pdfRenderer.renderPdf(HTML))).toContain(HTML);
  });

  it('renders concurrent calls into separate files', async () => {
    const { pdfRenderer, readText } = await setUp();
    const paths = await Promise.all(['first', 'second'].map(html => pdfRenderer.renderPdf(html)));
    expect(paths.map(path => readText(path))).toEqual([
      expect.stringContaining('first'),
      expect.stringContaining('second'),
    ]);
  });
});

describe('phone PDF renderer', () => {
  it('applies the one-inch margin exactly once', async () => {
    const { pdfRenderer, device } = await setUpPhone();
    await pdfRenderer.renderPdf(HTML);
    const expectedOptions = Platform.select<object>({
      ios: {
        html: `${HTML}<style>@page { size: auto; margin: auto; }</style>`,
        padding: 72,
        bgColor: '#FFFFFF',
      },
      android: { html: HTML },
    });
    expect(device.htmlToPdf.lastOptions).toEqual({
      ...expectedOptions,
      fileName: expect.any(String),
    });
  });

  it('rejects when the library resolves without writing the file', async () => {
    const { pdfRenderer, device } = await setUpPhone();
    device.htmlToPdf.fault = 'failedWrite';
    await expect(pdfRenderer.renderPdf(HTML)).rejects.toThrow('no file exists');
  });

  it('rejects with StorageFullError on a full disk', async () => {
    const { pdfRenderer, device } = await setUpPhone();
    device.fileSystem.freeBytes = 100_000;
    await expect(pdfRenderer.renderPdf(HTML)).rejects.toMatchObject({ name: 'StorageFullError' });
  });

  it('renders again after a call that times out', async () => {
    const { pdfRenderer, device } = await setUpPhone();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    device.htmlToPdf.fault = 'noResponse';
    const failure = pdfRenderer.renderPdf(HTML).catch(error => error);
    await jest.advanceTimersByTimeAsync(35_000);
    device.htmlToPdf.fault = 'none';
    expect(await failure).toMatchObject({ name: 'TimeoutError' });
    expect(await pdfRenderer.renderPdf(HTML)).toMatch(/\.pdf$/);
  });
});
