import { useEffect, useRef, useState } from 'react';

const MAX_PREVIEW_LENGTH = 20_000;

/** For a PDF, `text` is the HTML that the browser prints. */
export type SharedContent = { fileName: string; mimeType: string; text: string };

type ShareDialogProps = SharedContent & { onClose: (isSaved: boolean) => void };

const downloadFile = ({ fileName, mimeType, text }: SharedContent) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
};

export const ShareDialog = ({ onClose, ...content }: ShareDialogProps) => {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isPdf = content.mimeType === 'application/pdf';

  useEffect(() => dialogRef.current?.showModal(), []);

  const saveContent = () => {
    if (isPdf) {
      frameRef.current?.contentWindow?.print();
    } else {
      downloadFile(content);
    }
    setIsSaved(true);
  };

  return (
    <dialog
      ref={dialogRef}
      className="share"
      aria-label="Share sheet"
      onClose={() => onClose(isSaved)}
    >
      <h2>{content.fileName}</h2>
      {isPdf ? (
        <iframe ref={frameRef} title="Shared PDF" srcDoc={content.text} />
      ) : (
        <pre>{content.text.slice(0, MAX_PREVIEW_LENGTH)}</pre>
      )}
      <form method="dialog">
        <button type="button" onClick={saveContent}>
          {isPdf ? 'Print or save as PDF' : 'Save file'}
        </button>
        <button>Done</button>
      </form>
    </dialog>
  );
};
