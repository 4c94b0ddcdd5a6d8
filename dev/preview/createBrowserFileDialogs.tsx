import { createRoot } from 'react-dom/client';
import type { ExportFile, PickedFile } from '../../src/shared/services/files';
import type { Services } from '../../src/shared/services/services';
import { ShareDialog, type SharedContent } from './ShareDialog';

const showShareDialog = (content: SharedContent): Promise<boolean> => {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise(resolve => {
    const closeDialog = (isSaved: boolean) => {
      root.unmount();
      container.remove();
      resolve(isSaved);
    };
    root.render(<ShareDialog {...content} onClose={closeDialog} />);
  });
};

const pickFile = (): Promise<PickedFile | null> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });

/** The share sheet and document picker of the preview. `files` maps paths to content. */
export const createBrowserFileDialogs = (
  files: Map<string, string>,
): Pick<Services, 'shareSheet' | 'documentPicker'> => {
  const showFile = ({ path, mimeType }: ExportFile) =>
    showShareDialog({
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      text: files.get(path) ?? '',
    });
  return {
    shareSheet: {
      shareFile: showFile,
      shareText: text => showShareDialog({ fileName: 'message.txt', mimeType: 'text/plain', text }),
    },
    documentPicker: { pickFile, saveFile: showFile },
  };
};
