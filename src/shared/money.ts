import { normalizeDigits } from './normalizeDigits';

export const MAX_AMOUNT_CENTS = 100_000_000;

/** Every currency here has two decimal digits, so amounts are always integer cents. */
export const CURRENCIES = ['USD', 'CAD', 'EUR', 'GBP', 'AUD', 'NZD', 'CHF', 'MXN', 'BRL'] as const;
export type Currency = (typeof CURRENCIES)[number];

export type AmountError = 'empty' | 'negative' | 'tooLarge' | 'exponent' | 'ambiguous' | 'invalid';

const numberFormats = new Map<string, Intl.NumberFormat>();

// Constructing an Intl.NumberFormat crosses into native code on Hermes, so instances are cached.
const getNumberFormat = (locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat => {
  const cacheKey = locale + JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
};

const getDecimalMark = (locale: string): '.' | ',' =>
  getNumberFormat(locale, {}).format(1.5).includes(',') ? ',' : '.';

export const formatMoney = (amountCents: number, locale: string, currency: Currency): string =>
  getNumberFormat(locale, { style: 'currency', currency }).format(amountCents / 100);

/** Rounds to whole currency units, for summaries with little room. */
export const formatWholeMoney = (amountCents: number, locale: string, currency: Currency): string =>
  getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(amountCents / 100);

/** Formats `amountCents` for an editable field: no symbol, no grouping, two decimals. */
export const formatAmountInput = (amountCents: number | null, locale: string): string => {
  if (amountCents === null) {
    return '';
  }
  const digits = String(amountCents).padStart(3, '0');
  return digits.slice(0, -2) + getDecimalMark(locale) + digits.slice(-2);
};

const CURRENCY_SYMBOL = `(?:${CURRENCIES.join('|')}|(?:US|CA|AU|NZ|MX|A|R)?\\s?[$€£]\\s?(?:US|CA|AU|NZ|MX|GB)?)`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_SYMBOL}|${CURRENCY_SYMBOL}$`, 'gi');
const MINUS_SIGN = /[-\u2010-\u2015\u2212]|^\(.*\)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;

/** Parses a typed or pasted amount from its digits, never through a float. */
export const parseAmountCents = (
  text: string,
  locale: string,
): { amountCents: number } | { error: AmountError } => {
  const numberText = normalizeDigits(text).trim().replace(CURRENCY_AFFIX, '').trim();
  if (numberText === '') {
    return { error: 'empty' };
  }
  if (/\de[+-]?\d/i.test(numberText)) {
    return { error: 'exponent' };
  }
  if (MINUS_SIGN.test(numberText)) {
    return { error: 'negative' };
  }
  if (!/^[\d.,'’\s]+$/.test(numberText) || !/\d/.test(numberText)) {
    return { error: 'invalid' };
  }

  const [, integerText = numberText, decimalMark, fractionDigits = ''] =
    numberText.match(/^(.*)([.,])(\d{0,2})$/) ?? [];
  if (/\D/.test(integerText)) {
    // "1.234" in en-US could be a grouped integer or a three-digit fraction, so it is rejected.
    const groupMark = integerText.match(GROUPED_INTEGER)?.[1];
    if (groupMark === undefined || groupMark === (decimalMark ?? getDecimalMark(locale))) {
      return { error: 'ambiguous' };
    }
  }

  const amountCents = Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
  return amountCents > MAX_AMOUNT_CENTS ? { error: 'tooLarge' } : { amountCents };
};
