export type WizardRoutes = {
  /** Starts or resumes a new appeal; with `appealId`, resumes or reviews that appeal's answers. */
  Wizard: { appealId?: string } | undefined;
};
