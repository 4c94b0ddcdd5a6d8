import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FileDown from 'lucide-react-native/icons/file-down';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Signpost from 'lucide-react-native/icons/signpost';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type Appeal, isAppealOpen, isAwaitingDecision } from '../../features/appeals/appeal';
import { t } from '../../shared/i18n/translate';
import { ActionSheet, type SheetAction } from '../../shared/ui/overlay/ActionSheet';
import type { AppealActions } from './useAppealActions';

type AppealMenuProps = {
  appeal: Appeal;
  hasLetters: boolean;
  actions: AppealActions;
  onClose: () => void;
};

export const AppealMenu = ({ appeal, hasLetters, actions, onClose }: AppealMenuProps) => {
  const isOpen = isAppealOpen(appeal);
  const isSent = isAwaitingDecision(appeal);
  const items: (SheetAction | false | undefined)[] = [
    isOpen && {
      label: t('appeals.actions.changeStatus'),
      icon: ArrowRightLeft,
      onPress: actions.openStatusSheet,
    },
    actions.undoLastMove && {
      label: t('appeals.actions.undo'),
      icon: Undo2,
      onPress: actions.undoLastMove,
    },
    isSent && {
      label: t('appeals.actions.editSubmission'),
      icon: Send,
      onPress: () => actions.startMove('submitted'),
    },
    appeal.status === 'escalated' &&
      !isSent && {
        label: t('appeals.actions.editEscalation'),
        icon: Signpost,
        onPress: () => actions.startMove('escalated'),
      },
    isOpen && {
      label: t('appeals.actions.editAnswers'),
      icon: FilePenLine,
      onPress: actions.editAnswers,
    },
    isOpen &&
      hasLetters && {
        label: t('appeals.actions.regenerateLetter'),
        icon: RefreshCw,
        onPress: actions.regenerateLetter,
      },
    { label: t('appeals.actions.exportSummary'), icon: FileDown, onPress: actions.exportSummary },
    {
      label: t('appeals.actions.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: actions.confirmDeletion,
    },
  ];
  return (
    <ActionSheet
      title={t('common.actions.more')}
      actions={items.filter(item => !!item)}
      onClose={onClose}
    />
  );
};
