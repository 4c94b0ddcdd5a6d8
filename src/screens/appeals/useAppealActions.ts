import { useNavigation } from '@react-navigation/native';
import type { Appeal } from '../../features/appeals/appeal';
import { selectEffectiveMoves } from '../../features/appeals/appealSelectors';
import { getNextStep, type NextStep } from '../../features/appeals/nextStep';
import { selectAppealProgress } from '../../features/appeals/progressSelectors';
import type { MoveTarget } from '../../features/appeals/transitions';
import {
  exportCaseSummary,
  shareLetterVersion,
  sharePrescriberRequest,
} from '../../features/letters/shareThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import type { AppThunk } from '../../features/store/store';
import { t } from '../../shared/i18n/translate';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { useAppealCommands } from './useAppealCommands';

/** Everything that appeal detail can start: routes, status moves and shares. */
export const useAppealActions = (appeal: Appeal, openStatusSheet: () => void) => {
  const { id: appealId, prescriptionId } = appeal;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const progress = useAppSelector(state => selectAppealProgress(state, appeal));
  const [lastMove] = useAppSelector(state => selectEffectiveMoves(state, appealId)).slice(-1);
  const { changeStatus, confirmWithdrawal, confirmUndo, confirmDeletion } =
    useAppealCommands(appeal);
  const [startShare, isShareSlow] = useAsyncAction(
    (shareThunk: AppThunk) => dispatch(shareThunk),
    t('appeals.detail.shareFailed'),
  );

  const editAnswers = () => navigation.navigate('Wizard', { appealId });
  const editLetter = () => navigation.navigate('Letter', { appealId });
  const regenerateLetter = () =>
    navigation.navigate('Letter', { appealId, shouldRegenerate: true });
  const exportSummary = () => startShare(exportCaseSummary(appealId));
  const undoLastMove = lastMove && (() => confirmUndo(lastMove));
  const openPrescription = () =>
    prescriptionId && navigation.navigate('PrescriptionEditor', { prescriptionId });

  const moveHandlers: Record<MoveTarget, () => void> = {
    ready: progress.hasLetter ? () => changeStatus('ready') : editLetter,
    submitted: () => navigation.navigate('MarkSubmitted', { appealId }),
    under_review: () => changeStatus('under_review'),
    approved: () => navigation.navigate('MarkApproved', { appealId }),
    denied: () => navigation.navigate('MarkDenied', { appealId }),
    escalated: () => navigation.navigate('Escalate', { appealId }),
    withdrawn: confirmWithdrawal,
  };

  const stepHandlers: Record<NextStep, () => void> = {
    finishAnswers: editAnswers,
    buildLetter: editLetter,
    updateLetter: regenerateLetter,
    confirmLetter: moveHandlers.ready,
    sendLetter: moveHandlers.submitted,
    awaitDecision: openStatusSheet,
    escalate: moveHandlers.escalated,
    buildNextLetter: regenerateLetter,
    addApprovalDate: openPrescription,
    renewApproval: openPrescription,
    keepRecords: exportSummary,
    reopen: () => undoLastMove?.(),
  };
  const nextStep = getNextStep(appeal, progress);

  return {
    nextStep,
    isShareSlow,
    startNextStep: stepHandlers[nextStep],
    startMove: (target: MoveTarget) => moveHandlers[target](),
    openStatusSheet,
    undoLastMove,
    editAnswers,
    editLetter,
    regenerateLetter,
    exportSummary,
    confirmDeletion,
    openLetter: (letterVersionId: string) =>
      navigation.navigate('Letter', { appealId, letterVersionId }),
    shareLetter: (letterVersionId: string) => startShare(shareLetterVersion(letterVersionId)),
    messagePrescriber: () => startShare(sharePrescriberRequest(appealId)),
    editDenial: () => navigation.navigate('DenialEditor', { appealId }),
    addFollowUp: () => navigation.navigate('FollowUpEditor', { appealId }),
    openCallLog: (callLogId?: string) =>
      navigation.navigate('CallLogEditor', { appealId, callLogId }),
  };
};

export type AppealActions = ReturnType<typeof useAppealActions>;
