import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Signpost from 'lucide-react-native/icons/signpost';
import type { Appeal } from '../../features/appeals/appeal';
import { getStatusLabel } from '../../features/appeals/appealLabels';
import { getAvailableMoves, type MoveTarget } from '../../features/appeals/transitions';
import { t } from '../../shared/i18n/translate';
import { ActionSheet } from '../../shared/ui/overlay/ActionSheet';

const moveIcons: Record<MoveTarget, LucideIcon> = {
  ready: FileText,
  submitted: Send,
  under_review: Hourglass,
  approved: CircleCheck,
  denied: CircleX,
  escalated: Signpost,
  withdrawn: Archive,
};

type StatusSheetProps = {
  appeal: Appeal;
  onSelect: (target: MoveTarget) => void;
  onClose: () => void;
};

export const StatusSheet = ({ appeal, onSelect, onClose }: StatusSheetProps) => (
  <ActionSheet
    title={t('appeals.detail.statusQuestion')}
    actions={getAvailableMoves(appeal).map(target => ({
      label: getStatusLabel(target),
      description: t(`appeals.moves.${target}.description`),
      icon: moveIcons[target],
      onPress: () => onSelect(target),
    }))}
    onClose={onClose}
  />
);
