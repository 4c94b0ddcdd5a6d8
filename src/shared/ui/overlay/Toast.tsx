import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { contentColumn, radius, size, spacing } from '../../theme/metrics';
import { useMotionDuration } from '../../theme/useMotionDuration';
import { createThemedStyles, useIsLargeText } from '../../theme/useTheme';
import type { Action } from '../action';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';
import { useIsRowCramped } from '../useIsRowCramped';

const dropIn = { from: { opacity: 0, transform: [{ translateY: -16 }] } };

export type ToastOptions = { message: string; tone?: 'success' | 'error'; action?: Action };

type ToastProps = ToastOptions & { onClose: () => void };

export const Toast = ({ message, tone = 'success', action, onClose }: ToastProps) => {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const animationDuration = useMotionDuration('short');
  const isLargeText = useIsLargeText();
  const isCramped = useIsRowCramped();
  // Where there is room, the margins leave the header's back and menu buttons tappable.
  const marginHorizontal = isLargeText || isCramped ? spacing.md : size.control;
  return (
    <View style={[styles.container, { top, marginHorizontal }]}>
      <Animated.View
        style={[styles.toast, styles[tone], { animationName: dropIn, animationDuration }]}
      >
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color="onFill" size={20} />
        <AppText role="alert" variant="link" color="onFill" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color="onFill"
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
        <IconButton icon={X} color="onFill" label={t('common.actions.dismiss')} onPress={onClose} />
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  toast: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  success: { backgroundColor: colors.successFill },
  error: { backgroundColor: colors.errorFill },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
