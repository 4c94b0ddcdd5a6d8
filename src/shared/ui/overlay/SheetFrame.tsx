import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { contentColumn, radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';
import { useTitleFocus } from './useTitleFocus';

export type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** The padding of a sheet's scrolling content, which clears the home indicator. */
export const useSheetContentStyle = () => [
  useStyles().content,
  { paddingBottom: spacing.lg + useSafeAreaInsets().bottom },
];

/** The panel and title of a bottom sheet. `children` is its scroll view. */
export const SheetFrame = ({ title, onClose, children }: SheetProps) => {
  const styles = useStyles();
  const titleRef = useTitleFocus();
  return (
    <Overlay label={title} position="bottom" onClose={onClose} panelStyle={styles.panel}>
      <View style={styles.header}>
        <AppText
          ref={titleRef}
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.4}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon={X} color="neutral" label={t('common.actions.close')} onPress={onClose} />
      </View>
      {children}
    </Overlay>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    ...contentColumn,
    maxHeight: '88%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.md },
}));
