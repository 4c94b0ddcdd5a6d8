import { View } from 'react-native';
import { spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
