import { useNavigation } from '@react-navigation/native';
import type { Appeal } from '../../features/appeals/appeal';
import { getStatusLabel } from '../../features/appeals/appealLabels';
import { deleteAppeal } from '../../features/appeals/appealThunks';
import type { StatusChange } from '../../features/appeals/statusChange';
import { moveAppeal, undoLastMove } from '../../features/appeals/statusThunks';
import { getMoveTitle } from '../../features/appeals/timeline';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';

/** The writes that appeal detail makes without a form, with their confirmations and toasts. */
export const useAppealCommands = ({ id: appealId }: Appeal) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showToast = useToast();

  const [changeStatus] = useAsyncAction(async (to: 'ready' | 'under_review') => {
    await dispatch(moveAppeal(appealId, to));
    showToast({ message: t(`appeals.moves.${to}.saved`) });
  });

  const [confirmWithdrawal] = useAsyncAction(async () => {
    const result = await showDialog({
      title: t('appeals.withdraw.title'),
      message: t('appeals.withdraw.message'),
      confirmLabel: t('appeals.withdraw.confirm'),
      isDestructive: true,
    });
    if (result === 'confirm') {
      await dispatch(moveAppeal(appealId, 'withdrawn'));
      showToast({ message: t('appeals.withdraw.saved') });
    }
  });

  const [confirmUndo] = useAsyncAction(async (move: StatusChange) => {
    const result = await showDialog({
      title: t('appeals.undo.title', { move: getMoveTitle(move) }),
      message: t('appeals.undo.message', { status: getStatusLabel(move.from) }),
      confirmLabel: t('common.actions.undo'),
    });
    if (result === 'confirm') {
      await dispatch(undoLastMove(appealId));
      showToast({ message: t('appeals.undo.saved') });
    }
  });

  const [confirmDeletion] = useAsyncAction(async () => {
    const result = await showDialog({
      title: t('appeals.delete.title'),
      message: t('appeals.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (result === 'confirm') {
      await dispatch(deleteAppeal(appealId));
      // The stack may hold this appeal's wizard or letter, which must close with it.
      navigation.navigate('Tabs', undefined, { pop: true });
      showToast({ message: t('appeals.delete.saved') });
    }
  }, t('appeals.delete.failed'));

  return { changeStatus, confirmWithdrawal, confirmUndo, confirmDeletion };
};
