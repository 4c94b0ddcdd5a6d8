export type LetterRoutes = {
  /** Opens the appeal's current text, generating it if none exists, or one stored version. */
  Letter: { appealId: string; letterVersionId?: string; shouldRegenerate?: boolean };
};
