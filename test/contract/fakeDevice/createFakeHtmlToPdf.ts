import { Platform } from 'react-native';
import type { PDFOptions } from 'react-native-html-to-pdf';
import type { FakeFileSystem } from './createFakeFileSystem';

type Fault = 'none' | 'noResponse' | 'failedWrite';

/** The HtmlToPdf module. The content of a PDF is the HTML that it was rendered from. */
export const createFakeHtmlToPdf = (fileSystem: FakeFileSystem) => {
  let isConverting = false;

  const htmlToPdf = {
    fault: 'none' as Fault,
    lastOptions: null as PDFOptions | null,
    nativeModule: {
      async convert(options: PDFOptions) {
        if (htmlToPdf.fault === 'noResponse') {
          return new Promise(() => undefined);
        }
        if (isConverting) {
          throw new Error('Another PDF conversion is currently in progress');
        }
        isConverting = true;
        await new Promise(resolve => setImmediate(resolve));
        isConverting = false;

        htmlToPdf.lastOptions = options;
        const randomSuffix = Platform.OS === 'android' ? '4815162342' : '';
        const filePath = `${fileSystem.directories.temporary}/${options.fileName}${randomSuffix}.pdf`;
        if (htmlToPdf.fault !== 'failedWrite') {
          fileSystem.writeFile(filePath, options.html);
        }
        return { filePath, numberOfPages: '1' };
      },
    },
  };
  return htmlToPdf;
};
