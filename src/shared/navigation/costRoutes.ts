import type { CalendarMonth } from '../calendarDate';

export type CostRoutes = {
  PaymentEditor: { paymentId?: string; prescriptionId?: string } | undefined;
  MonthPayments: { month: CalendarMonth };
  PrescriptionCosts: { prescriptionId: string };
};
