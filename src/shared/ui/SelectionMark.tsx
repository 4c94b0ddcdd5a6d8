import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { radius, size } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';

type SelectionMarkProps = { shape: 'radio' | 'checkbox'; isChecked: boolean };

export const SelectionMark = memo(({ shape, isChecked }: SelectionMarkProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onFill" size={16} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: size.icon,
    height: size.icon,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: 8 },
  checked: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
