const htmlEntities: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  // An Android WebView that loads HTML as a data URL ends the document at the first "#".
  '#': '&num;',
};

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"'#]/g, character => htmlEntities[character] ?? character);

// Both platforms' PDF WebViews run scripts, and Android's can read files.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const BASE_STYLES = `
@page { size: letter; margin: 1in; }
html { -webkit-text-size-adjust: 100%; }
body {
  margin: 0;
  color: black;
  background: white;
  font: 11pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
}`;

type PrintableDocument = {
  /** Plain text, stored in the PDF's metadata. It must not contain health data. */
  title: string;
  /** CSS appended to the base styles. */
  styles: string;
  /** Markup in which the caller has passed all user text through `escapeHtml`. */
  bodyHtml: string;
};

/** Returns a complete HTML document that prints on US Letter with one-inch margins. */
export const renderPrintableDocument = ({ title, styles, bodyHtml }: PrintableDocument): string =>
  `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${BASE_STYLES}${styles}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
