const NUMBER_ONLY_PATTERN = /^\+?[\s().-]*(?:\d[\s().-]*){3,15}$/;
const NORTH_AMERICAN_PATTERN = /(?:\+?1[\s.-]*)?\(?\d{3}\)?[\s.-]*\d{3}[\s.-]*\d{4}/;

/** Returns the `tel:` URL of the first phone number in `text`, or null if it has none. */
export const buildPhoneUrl = (text: string): string | null => {
  const match = text.match(NUMBER_ONLY_PATTERN) ?? text.match(NORTH_AMERICAN_PATTERN);
  return match && `tel:${match[0].replace(/[^\d+]/g, '')}`;
};
