import type { LucideIcon } from 'lucide-react-native';
import type { Action } from '../action';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export type SheetAction = Action & {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
};

type ActionSheetProps = { title: string; actions: SheetAction[]; onClose: () => void };

export const ActionSheet = ({ title, actions, onClose }: ActionSheetProps) => (
  <Sheet title={title} onClose={onClose}>
    {actions.map(({ label, description, icon, isDestructive, onPress }) => (
      <ListRow
        key={label}
        title={label}
        titleColor={isDestructive ? 'error' : 'text'}
        subtitle={description}
        leading={<Icon icon={icon} color={isDestructive ? 'error' : 'accent'} />}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    ))}
  </Sheet>
);
