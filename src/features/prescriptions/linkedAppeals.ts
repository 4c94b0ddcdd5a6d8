import { t } from '../../shared/i18n/translate';
import type { DialogOptions } from '../../shared/ui/overlay/Dialog';
import { type Appeal, isAppealUnsent } from '../appeals/appeal';
import { buildSnapshotDialog } from '../appeals/snapshotDialog';
import { selectPrescriptionsById } from '../store/selectors';
import type { RootState } from '../store/store';
import type { Prescription } from './prescription';
import { formatPrescriptionLabel } from './prescriptionLabel';
import { selectPrescriptionAppeals } from './prescriptionSelectors';

/** A blank strengthSnapshot matches any strength. */
const isAppealForDrug = (
  { drugNameSnapshot, strengthSnapshot }: Appeal,
  { drugName, strength }: Prescription,
): boolean =>
  drugNameSnapshot === drugName && (strengthSnapshot === '' || strengthSnapshot === strength);

const selectUnsentAppeals = (state: RootState, prescriptionId: string): Appeal[] =>
  selectPrescriptionAppeals(state, prescriptionId).filter(isAppealUnsent);

/** The unsent appeals that match the stored prescription, but not the drug or strength of `edited`. */
const selectDivergingAppeals = (state: RootState, edited: Prescription): Appeal[] => {
  const stored = selectPrescriptionsById(state).get(edited.id) ?? edited;
  return selectUnsentAppeals(state, edited.id).filter(
    appeal => isAppealForDrug(appeal, stored) && !isAppealForDrug(appeal, edited),
  );
};

/** The appeals whose drug snapshot a save of `edited` replaces. */
export const selectAppealsToRefresh = (
  state: RootState,
  edited: Prescription,
  shouldUpdateAppeals: boolean,
): Appeal[] => [
  ...selectUnsentAppeals(state, edited.id).filter(appeal => isAppealForDrug(appeal, edited)),
  ...(shouldUpdateAppeals ? selectDivergingAppeals(state, edited) : []),
];

/** The question to ask before saving `edited`, or null if no appeal would diverge from it. */
export const buildDrugSnapshotDialog = (
  state: RootState,
  edited: Prescription,
): DialogOptions | null =>
  buildSnapshotDialog(
    selectDivergingAppeals(state, edited),
    ({ drugNameSnapshot: drugName, strengthSnapshot: strength }, count) =>
      t('prescriptions.snapshotMessage', {
        count,
        drug: formatPrescriptionLabel({ drugName, strength }),
      }),
  );
