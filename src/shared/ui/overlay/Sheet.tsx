import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { contentColumn, radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';
import { useTitleFocus } from './useTitleFocus';

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** A bottom sheet for choices. Text fields belong on a screen, which avoids the keyboard. */
export const Sheet = ({ title, onClose, children }: SheetProps) => {
  const styles = useStyles();
  const titleRef = useTitleFocus();
  const insets = useSafeAreaInsets();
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
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
      >
        {children}
      </ScrollView>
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
