import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { buildAnsweredAppeal } from '../../../test/support/buildAnsweredAppeal';
import {
  applyEnclosureChange,
  createLetterText,
  getLetterError,
  hasManualEdits,
  isLetterOutdated,
} from './letterText';

const appeal = buildAppeal();
const letter = createLetterText(appeal, '2027-01-10');
const appealWithEnclosure = buildAnsweredAppeal({ enclosureIds: ['denialNotice'] });

describe('isLetterOutdated', () => {
  it('returns true after an answer changes', () => {
    expect(isLetterOutdated(letter, buildAnsweredAppeal({ numbers: 'BMI 36' }))).toBe(true);
  });

  it('returns false after the appeal is submitted', () => {
    expect(
      isLetterOutdated(letter, { ...appeal, status: 'submitted', submittedAt: '2027-01-11' }),
    ).toBe(false);
  });
});

describe('hasManualEdits', () => {
  it('returns false for generated text', () => {
    expect(hasManualEdits(letter.body, letter.inputHash)).toBe(false);
  });

  it('returns true for changed text', () => {
    expect(hasManualEdits(`${letter.body}!`, letter.inputHash)).toBe(true);
  });
});

describe('applyEnclosureChange', () => {
  it('gives the same result as generating again when an item is checked', () => {
    expect(applyEnclosureChange(letter, appeal, appealWithEnclosure)).toEqual(
      createLetterText(appealWithEnclosure, '2027-01-10'),
    );
  });

  it('removes the list when its last item is unchecked', () => {
    const letterWithEnclosure = createLetterText(appealWithEnclosure, '2027-01-10');

    expect(applyEnclosureChange(letterWithEnclosure, appealWithEnclosure, appeal)).toEqual(letter);
  });

  it('keeps typed list items and the text after the list', () => {
    const body = 'My edit\n\nEnclosures:\n- Receipt\n\nP.S. Call me.';

    expect(applyEnclosureChange({ ...letter, body }, appeal, appealWithEnclosure).body).toBe(
      'My edit\n\nEnclosures:\n- Copy of the denial decision\n- Receipt\n\nP.S. Call me.',
    );
  });

  it('leaves an outdated letter outdated', () => {
    const result = applyEnclosureChange(
      { ...letter, inputHash: 'old' },
      appeal,
      appealWithEnclosure,
    );

    expect(isLetterOutdated(result, appealWithEnclosure)).toBe(true);
  });
});

describe('getLetterError', () => {
  it('accepts 50,000 characters', () => {
    expect(getLetterError('a'.repeat(50_000))).toBeUndefined();
  });

  it('reports the excess over 50,000 characters', () => {
    expect(getLetterError('a'.repeat(50_002))).toBe(
      'Keep this to 50,000 characters. It is 2 over.',
    );
  });

  it('rejects whitespace', () => {
    expect(getLetterError(' \n')).toContain('The letter is empty.');
  });
});
