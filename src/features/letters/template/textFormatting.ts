type OptionalText = string | false | null;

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

/** Adds a period, unless `text` already ends a sentence, as the name "Sam Lee Jr." does. */
export const endSentence = (text: string): string =>
  /[.!?…]["”’')]?$/.test(text) ? text : `${text.replace(/[,;:]$/, '')}.`;

/** Returns "label: value", or an empty string if `value` is blank. A list starts on its own line. */
export const formatField = (label: string, value: OptionalText): string => {
  const text = value ? value.trim() : '';
  return text && `${label}:${text.includes('\n') ? '\n' : ' '}${text}`;
};

/** Completes a one-line fragment as a sentence. Several lines may be a list, so they stay as typed. */
export const formatAnswer = (answer: string): string => {
  const text = answer.trim();
  return text === '' || text.includes('\n') ? text : capitalizeText(endSentence(text));
};

/** Quotes `text` once, even if the user already typed quotation marks around it. */
export const formatQuotation = (text: string): string =>
  `“${formatAnswer(text.trim().replace(/^["“]([^"“”]*)["”]\.?$/, '$1'))}”`;
