export const MAX_LINE_LENGTH = 200;
export const MAX_PARAGRAPH_LENGTH = 10_000;
export const MAX_LETTER_LENGTH = 50_000;

/** Joins the non-empty `parts` with a middle dot, for metadata lines. */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');
