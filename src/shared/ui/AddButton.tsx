import Plus from 'lucide-react-native/icons/plus';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = DIAMETER + spacing.lg * 2;

export const AddButton = ({ label, onPress }: Action) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().button}>
    <Icon icon={Plus} color="onFill" size={26} />
  </Touchable>
);

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.lg,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
