import * as v from 'valibot';
import type { CalendarDate } from '../../shared/calendarDate';
import { formatDateInput } from '../../shared/dateInput';
import { formatAmountInput } from '../../shared/money';
import {
  createAmountField,
  createDayCountField,
  createOptionalField,
  createPastDateField,
  lineField,
  paragraphField,
} from '../../shared/validation/fieldSchemas';
import { MAX_DAYS_SUPPLY, type Payment } from './payment';

/** The columns that the user enters. */
export type PaymentFields = Omit<Payment, 'id' | 'createdAt'>;

/** The initial values of the editor. `amountCents` is null when no earlier fill suggests one. */
export type PaymentDraft = Omit<PaymentFields, 'amountCents'> & { amountCents: number | null };

export const createPaymentFormSchema = (locale: string, today: CalendarDate) =>
  v.object({
    prescriptionId: v.string(),
    amountCents: createAmountField(locale),
    fillDate: createPastDateField(locale, today),
    daysSupply: createDayCountField(1, MAX_DAYS_SUPPLY),
    pharmacy: createOptionalField(lineField),
    savingsCardUsed: v.boolean(),
    strength: lineField,
    planId: v.nullable(v.string()),
    note: createOptionalField(paragraphField),
  });

export type PaymentFormValues = v.InferInput<ReturnType<typeof createPaymentFormSchema>>;

export const toPaymentFormValues = (draft: PaymentDraft, locale: string): PaymentFormValues => ({
  prescriptionId: draft.prescriptionId,
  amountCents: formatAmountInput(draft.amountCents, locale),
  fillDate: formatDateInput(draft.fillDate, locale),
  daysSupply: String(draft.daysSupply),
  pharmacy: draft.pharmacy ?? '',
  savingsCardUsed: draft.savingsCardUsed,
  strength: draft.strength,
  planId: draft.planId,
  note: draft.note ?? '',
});
