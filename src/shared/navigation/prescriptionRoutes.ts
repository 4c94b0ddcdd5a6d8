export type PrescriptionRoutes = {
  /** The plan editor sets `addedPlanId` when it returns with a new plan. */
  PrescriptionEditor: { prescriptionId?: string; addedPlanId?: string } | undefined;
  Plans: undefined;
  /** `isForPrescription` hands the new plan back to the prescription editor. */
  PlanEditor: { planId?: string; isForPrescription?: boolean } | undefined;
};
