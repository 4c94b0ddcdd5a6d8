export type CostRoutes = {
  PaymentEditor: { paymentId?: string; prescriptionId?: string } | undefined;
};
