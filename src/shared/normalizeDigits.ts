// Zero-width and text-direction marks, which copied text often carries.
const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

const ARABIC_DECIMAL_SEPARATOR = /\u066B/g;

/** Converts the output of a localized keypad or a paste to ASCII digits. */
export const normalizeDigits = (text: string): string =>
  text
    .replace(INVISIBLE_MARKS, '')
    .replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
