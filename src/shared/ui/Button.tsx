import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { t } from '../i18n/translate';
import { radius, size, spacing } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { AppText, type TextColor } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onFill',
  tinted: 'accent',
  secondary: 'text',
  surface: 'text',
  destructive: 'onFill',
  destructiveText: 'error',
} satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof labelColors;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Ignores presses, and shows a spinner. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps) => {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = labelColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && <GradientFill stops={colors.gradients.button} />}
      <View style={styles.content}>
        {isBusy ? (
          <ActivityIndicator color={colors[labelColor]} aria-label={t('common.loading')} />
        ) : (
          icon && (
            <Icon icon={icon} size={20} color={variant === 'surface' ? 'accent' : labelColor} />
          )
        )}
        <AppText variant="button" color={labelColor} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: size.control,
    borderRadius: radius.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  tinted: { backgroundColor: colors.tints.accent },
  secondary: { backgroundColor: colors.track },
  surface: { backgroundColor: colors.card },
  destructive: { backgroundColor: colors.errorFill },
  destructiveText: {},
}));
