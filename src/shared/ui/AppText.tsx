import { memo } from 'react';
import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '../theme/colors';
import { typography } from '../theme/metrics';
import { useColors } from '../theme/useTheme';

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
    const colors = useColors();
    return (
      <Text
        maxFontSizeMultiplier={2}
        {...textProps}
        style={[
          typography[variant],
          { color: colors[color] },
          isCentered && { textAlign: 'center' },
          style,
        ]}
      />
    );
  },
);
