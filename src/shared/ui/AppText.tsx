import { memo, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../theme/colors';
import { typography } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';

export type TextColor = Tone | 'text' | 'onFill';

type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: keyof typeof typography;
  /** `neutral` is the secondary text color. */
  color?: TextColor;
  isCentered?: boolean;
};

export const AppText = memo(
  ({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) => {
    const colorStyles = useColorStyles();
    return (
      <Text
        maxFontSizeMultiplier={2}
        {...textProps}
        style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      />
    );
  },
);

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

const useColorStyles = createThemedStyles(colors => ({
  text: { color: colors.text },
  onFill: { color: colors.onFill },
  accent: { color: colors.accent },
  error: { color: colors.error },
  warning: { color: colors.warning },
  success: { color: colors.success },
  review: { color: colors.review },
  neutral: { color: colors.neutral },
}));
