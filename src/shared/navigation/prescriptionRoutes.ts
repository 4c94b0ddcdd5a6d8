export type PrescriptionRoutes = {
  PrescriptionEditor: { prescriptionId?: string } | undefined;
  Plans: undefined;
  PlanEditor: { planId?: string } | undefined;
};
