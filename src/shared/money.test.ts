import fc from 'fast-check';
import {
  CURRENCIES,
  formatAmountInput,
  formatMoney,
  formatWholeMoney,
  MAX_AMOUNT_CENTS,
  parseAmountCents,
} from './money';

describe('parseAmountCents', () => {
  it.each([
    ['$1,349.02', 'en-US', 134_902],
    ['24,99', 'de-DE', 2499],
    ['24,99', 'en-US', 2499],
    ['24.99', 'de-DE', 2499],
    ['4,70', 'de-DE', 470],
    [' 349.5 ', 'en-US', 34_950],
    ['80.60', 'en-US', 8060],
    ['19.99', 'en-US', 1999],
    ['0', 'en-US', 0],
    ['.5', 'en-US', 50],
    ['25.', 'en-US', 2500],
    ['1,234', 'en-US', 123_400],
    ['1.234', 'de-DE', 123_400],
    ['1 349,02 €', 'fr-FR', 134_902],
    ['CHF 1’349.02', 'de-CH', 134_902],
    ['1,23,456.00', 'en-IN', 12_345_600],
    ['25 usd', 'en-US', 2500],
    ['\u202A$25.00\u202C', 'en-US', 2500],
    ['٢٥٫٥٠', 'ar-EG', 2550],
    ['２５', 'ja-JP', 2500],
    ['1,000,000.00', 'en-US', MAX_AMOUNT_CENTS],
  ])('parses %j in %s as %i cents', (text, locale, amountCents) => {
    expect(parseAmountCents(text, locale)).toEqual({ amountCents });
  });

  it.each([
    ['', 'empty'],
    [' $ ', 'empty'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['−$5.00', 'negative'],
    ['(5.00)', 'negative'],
    ['1000000.01', 'tooLarge'],
    ['9'.repeat(40), 'tooLarge'],
    ['1e3', 'exponent'],
    ['1.234', 'ambiguous'],
    ['0,123', 'ambiguous'],
    ['1.2.3', 'ambiguous'],
    ['25 50', 'ambiguous'],
    ['.', 'invalid'],
    ['25¢', 'invalid'],
    ['twenty', 'invalid'],
  ])('rejects %j in en-US as %s', (text, error) => {
    expect(parseAmountCents(text, 'en-US')).toEqual({ error });
  });
});

describe('formatting', () => {
  it('groups thousands', () => {
    expect(formatMoney(134_902, 'en-US', 'USD')).toBe('$1,349.02');
  });

  it('keeps the currency when the locale changes', () => {
    expect(formatMoney(52_499, 'de-DE', 'USD')).toBe('524,99\u00A0$');
  });

  it('rounds to whole units', () => {
    expect(formatWholeMoney(149_850, 'en-US', 'USD')).toBe('$1,499');
  });

  it.each([
    [5, 'en-US', '0.05'],
    [2505, 'en-US', '25.05'],
    [470, 'de-DE', '4,70'],
    [null, 'en-US', ''],
  ])('formats %p cents in %s as the field text %j', (amountCents, locale, expectedText) => {
    expect(formatAmountInput(amountCents, locale)).toBe(expectedText);
  });
});

describe.each(['en-US', 'es-US', 'de-DE', 'fr-FR'])('round trip in %s', locale => {
  const centsArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
  const options = { seed: 1, numRuns: 1000 };

  it('parses a displayed amount back to the same cents', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom(...CURRENCIES), (amountCents, currency) => {
        const text = formatMoney(amountCents, locale, currency);
        expect(parseAmountCents(text, locale)).toEqual({ amountCents });
      }),
      options,
    );
  });

  it('parses a field text back to the same cents', () => {
    fc.assert(
      fc.property(centsArbitrary, amountCents => {
        const text = formatAmountInput(amountCents, locale);
        expect(parseAmountCents(text, locale)).toEqual({ amountCents });
      }),
      options,
    );
  });
});
