export type WizardRoutes = {
  /**
   * Starts or resumes a new appeal; with `appealId`, resumes or reviews that appeal's answers.
   * `isDifferentAppeal` resumes no draft that already has an appeal.
   */
  Wizard: { appealId?: string; isDifferentAppeal?: boolean } | undefined;
};
