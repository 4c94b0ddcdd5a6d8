import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { MAX_LETTER_LENGTH } from '../../shared/text';
import type { Appeal } from '../appeals/appeal';
import type { LetterDraft } from './letterVersion';
import { replaceEnclosureList } from './template/enclosureList';
import { generateLetter, generateUndatedLetter } from './template/generateLetter';

/** The text that the letter screen works on, whether it came from a draft, a version or the template. */
export type LetterText = Pick<LetterDraft, 'body' | 'inputHash' | 'isEdited'>;

/** A 32-bit polynomial hash. It detects changes and is not a security measure. */
const hashText = (text: string): string => {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16);
};

/** Hashes the generated text, so that only a change that would alter the letter changes the hash. */
const calculateInputHash = (appeal: Appeal): string => hashText(generateUndatedLetter(appeal));

/** True if `body`, below its date line, is not the generated text that `inputHash` describes. */
export const hasManualEdits = (body: string, inputHash: string): boolean =>
  hashText(body.replace(/^.*\n\n/, '')) !== inputHash;

export const createLetterText = (appeal: Appeal, today: CalendarDate): LetterText => ({
  body: generateLetter(appeal, today),
  inputHash: calculateInputHash(appeal),
  isEdited: false,
});

export const isLetterOutdated = (
  { inputHash }: Pick<LetterText, 'inputHash'>,
  appeal: Appeal,
): boolean => inputHash !== calculateInputHash(appeal);

/** Applies a checklist change to `letter`. A letter that was already outdated stays outdated. */
export const applyEnclosureChange = (
  letter: LetterText,
  previousAppeal: Appeal,
  appeal: Appeal,
): LetterText => ({
  ...letter,
  body: replaceEnclosureList(letter.body, appeal),
  inputHash: isLetterOutdated(letter, previousAppeal)
    ? letter.inputHash
    : calculateInputHash(appeal),
});

/** Returns the reason that `body` cannot become a version, or undefined if it can. */
export const getLetterError = (body: string): string | undefined => {
  if (body.length > MAX_LETTER_LENGTH) {
    const count = body.length - MAX_LETTER_LENGTH;
    return t('common.errors.tooLong', { maxLength: MAX_LETTER_LENGTH, count });
  }
  return /\S/.test(body) ? undefined : t('letters.errors.empty');
};
