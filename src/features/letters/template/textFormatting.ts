export type OptionalText = string | false | null;

const createJoiner =
  (separator: string) =>
  (...parts: OptionalText[]): string =>
    parts
      .map(part => (part ? part.trim() : ''))
      .filter(Boolean)
      .join(separator);

// Each joiner trims its parts and skips the blank ones.
export const joinSentences = createJoiner(' ');
export const joinLines = createJoiner('\n');
export const joinParagraphs = createJoiner('\n\n');

/** Leaves a mixed-case first word, such as "eGFR", unchanged. */
export const capitalizeText = (text: string): string =>
  /^[a-z]+[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);

/** Returns "label: value", or an empty string if `value` is blank. */
export const formatField = (label: string, value: OptionalText): string =>
  value && value.trim() ? `${label}: ${value.trim()}` : '';

/** Completes a one-line fragment as a sentence. Several lines may be a list, so they stay as typed. */
export const formatAnswer = (answer: string): string => {
  const text = answer.trim();
  if (text === '' || text.includes('\n')) {
    return text;
  }
  const hasFinalPunctuation = /[.!?…]["”’')]?$/.test(text);
  return capitalizeText(hasFinalPunctuation ? text : `${text.replace(/[,;:]$/, '')}.`);
};

/** Quotes `text` once, even if the user already typed quotation marks around it. */
export const formatQuotation = (text: string): string =>
  `“${formatAnswer(text.trim().replace(/^["“]([^"“”]*)["”]\.?$/, '$1'))}”`;
