import { createSelector } from '@reduxjs/toolkit';
import { indexById } from '../../shared/collections';
import { formatMoney, formatWholeMoney } from '../../shared/money';
import type { RootState } from './store';

export const selectToday = (state: RootState) => state.session.today;
export const selectLocale = (state: RootState) => state.session.locale;
export const selectSettings = (state: RootState) => state.records.settings;
export const selectCurrency = (state: RootState) => state.records.settings.currency;

export const selectPlans = (state: RootState) => state.records.plans;
export const selectPrescriptions = (state: RootState) => state.records.prescriptions;
export const selectPayments = (state: RootState) => state.records.payments;
export const selectAppeals = (state: RootState) => state.records.appeals;
export const selectFollowUps = (state: RootState) => state.records.followUps;
export const selectLetterVersions = (state: RootState) => state.records.letterVersions;

export const selectPlansById = createSelector([selectPlans], indexById);
export const selectPrescriptionsById = createSelector([selectPrescriptions], indexById);
export const selectAppealsById = createSelector([selectAppeals], indexById);

export type MoneyFormatter = {
  formatExact(amountCents: number): string;
  formatWhole(amountCents: number): string;
};

export const selectMoneyFormatter = createSelector(
  [selectLocale, selectCurrency],
  (locale, currency): MoneyFormatter => ({
    formatExact: amountCents => formatMoney(amountCents, locale, currency),
    formatWhole: amountCents => formatWholeMoney(amountCents, locale, currency),
  }),
);
