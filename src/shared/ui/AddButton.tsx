import Plus from 'lucide-react-native/icons/plus';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const AddButton = ({ label, onPress }: Action) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().button}>
    <Icon icon={Plus} color="onFill" />
  </Touchable>
);

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
