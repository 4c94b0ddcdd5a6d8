export type PrescriptionRoutes = {
  /**
   * The plan editor sets `addedPlanId` when it returns with a new plan. `isForPayment` hands the new
   * prescription back to the payment editor.
   */
  PrescriptionEditor:
    { prescriptionId?: string; addedPlanId?: string; isForPayment?: boolean } | undefined;
  Plans: undefined;
  /** `isForPrescription` hands the new plan back to the prescription editor. */
  PlanEditor: { planId?: string; isForPrescription?: boolean } | undefined;
};
