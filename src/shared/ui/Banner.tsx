import type { LucideIcon } from 'lucide-react-native';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

type BannerProps = {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  actions?: Action[];
  style?: StyleProp<ViewStyle>;
};

export const Banner = ({
  icon,
  title,
  message,
  tone = 'accent',
  actions = [],
  style,
}: BannerProps) => {
  // At the default text size, an action's touch target already pads its label. Larger text fills it.
  const marginBottom = useWindowDimensions().fontScale > 1.3 ? 0 : -spacing.md;
  return (
    <View style={[styles.banner, { backgroundColor: useColors().tints[tone] }, style]}>
      <Icon icon={icon} color={tone} size={22} />
      <View style={styles.text}>
        {!!title && <AppText variant="button">{title}</AppText>}
        <AppText variant="label">{message}</AppText>
        {actions.length > 0 && (
          <View style={[styles.actions, { marginBottom }]}>
            {actions.map(action => (
              <TextButton key={action.label} {...action} color={tone} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
});
