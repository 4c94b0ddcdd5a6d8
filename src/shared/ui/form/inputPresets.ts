import { Platform, type TextInputProps } from 'react-native';

/** Keyboard, capitalization and autofill settings by kind of content. Spread one into a field. */
export const inputPresets = {
  amount: { keyboardType: 'decimal-pad', selectTextOnFocus: true },
  dayCount: { keyboardType: 'number-pad', selectTextOnFocus: true },
  // Android's numeric keypad has "-" and ".", which the date parser accepts as separators.
  date: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const),
    autoCorrect: false,
    selectTextOnFocus: true,
  },
  // Android's numeric keypad can lack a comma and a space. This keyboard has both, and a digit row.
  numberList: {
    keyboardType: Platform.select({
      android: 'visible-password',
      default: 'numbers-and-punctuation',
    } as const),
    autoCorrect: false,
  },
  properName: { autoCapitalize: 'words', autoCorrect: false, spellCheck: false },
  identifier: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  literal: { autoCapitalize: 'none', autoCorrect: false, spellCheck: false },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  address: { multiline: true, autoCapitalize: 'words', autoCorrect: false },
  // Free text contains drug names and IDs, so a misspelling is underlined instead of replaced.
  paragraph: { multiline: true, autoCapitalize: 'sentences', autoCorrect: false, spellCheck: true },
} satisfies Record<string, TextInputProps>;
