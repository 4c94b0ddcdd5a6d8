import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius, spacing } from '../theme/metrics';
import { useMotionDuration } from '../theme/useMotionDuration';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { tabListProps } from './tabListProps';
import { Touchable } from './Touchable';

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const styles = useStyles();
  const transitionDuration = useMotionDuration('long');
  const selectedIndex = options.findIndex(option => option.value === value);
  const segmentPercent = 100 / options.length;
  return (
    <View style={styles.track}>
      <View {...tabListProps} aria-label={label} style={styles.segments}>
        <Animated.View
          style={[
            styles.thumb,
            {
              width: `${segmentPercent}%`,
              left: `${selectedIndex * segmentPercent}%`,
              transitionProperty: 'left',
              transitionDuration,
              transitionTimingFunction: 'ease-out',
            },
          ]}
        />
        {options.map((option, index) => (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <AppText
              variant="link"
              color={index === selectedIndex ? 'accent' : 'neutral'}
              isCentered
              maxFontSizeMultiplier={1.6}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: { padding: 2, borderRadius: radius.card, backgroundColor: colors.track },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.card - 2,
    backgroundColor: colors.thumb,
  },
  segment: { flex: 1, justifyContent: 'center', padding: spacing.xs },
}));
