import { createSelector } from '@reduxjs/toolkit';
import type { Appeal } from '../appeals/appeal';
import { selectAppealsById } from '../store/selectors';
import type { RootState } from '../store/store';
import { isResumable } from '../wizard/wizardDraft';

/** Payments belong to prescriptions, and a plan alone puts nothing on Home. */
export const selectIsHomeEmpty = ({ records }: RootState): boolean =>
  [records.prescriptions, records.appeals, records.followUps].every(rows => rows.length === 0);

/** `appeal` is null until the wizard has created it. */
type UnfinishedWizard = { appeal: Appeal | null };

/** The most recently started wizard that has not led to a letter, or null. */
export const selectUnfinishedWizard = createSelector(
  [(state: RootState) => state.records.wizardDrafts, selectAppealsById],
  (drafts, appealsById): UnfinishedWizard | null =>
    drafts
      .filter(draft => isResumable(draft, appealsById))
      .map(({ appealId }) => ({ appeal: appealsById.get(appealId ?? '') ?? null }))
      .at(-1) ?? null,
);
