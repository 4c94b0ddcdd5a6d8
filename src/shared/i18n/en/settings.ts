export const settings = {
  disclaimer: { accept: 'I understand' },
} as const;
