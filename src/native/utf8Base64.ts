// react-native-fs converts UTF-8 one character at a time in JavaScript, which blocks the thread for
// seconds on a large backup. These functions use Hermes built-ins instead: `escape` and `unescape`
// convert between percent-encoding and the one-character-per-byte strings of `atob` and `btoa`.

declare const atob: (base64: string) => string;
declare const btoa: (bytes: string) => string;

export const encodeUtf8Base64 = (text: string): string => btoa(unescape(encodeURIComponent(text)));

/** Throws URIError if the bytes are not valid UTF-8. */
export const decodeUtf8Base64 = (base64: string): string =>
  decodeURIComponent(escape(atob(base64)));
