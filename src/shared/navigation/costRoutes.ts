import type { CalendarMonth } from '../calendarDate';

export type CostRoutes = {
  /** The prescription editor sets `addedPrescriptionId` when it returns with a new prescription. */
  PaymentEditor:
    { paymentId?: string; prescriptionId?: string; addedPrescriptionId?: string } | undefined;
  MonthPayments: { month: CalendarMonth };
  PrescriptionCosts: { prescriptionId: string };
};
