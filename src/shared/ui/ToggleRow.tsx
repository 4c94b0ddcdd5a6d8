import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius, spacing } from '../theme/metrics';
import { useMotionDuration } from '../theme/useMotionDuration';
import { createThemedStyles } from '../theme/useTheme';
import { OptionLabel } from './OptionLabel';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

export type ToggleRowProps = {
  role: 'switch' | 'checkbox';
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A switch or checkbox whose whole row is the touch target. */
export const ToggleRow = memo(({ role, label, description, value, onChange }: ToggleRowProps) => {
  const styles = useStyles();
  const transitionDuration = useMotionDuration('short');
  return (
    <Touchable role={role} aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      {role === 'checkbox' && <SelectionMark shape="checkbox" isChecked={value} />}
      <OptionLabel label={label} description={description} />
      {role === 'switch' && (
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[
              styles.knob,
              {
                transform: [{ translateX: value ? 20 : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.accentFill },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
