import Share from 'lucide-react-native/icons/share';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { createThemedStyles, useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { EqualRow } from '../../shared/ui/EqualRow';

type LetterFooterProps = {
  onExport: () => void;
  isExportSlow: boolean;
  /** Omit for a stored version. */
  onSave?: () => void;
  isSaveSlow?: boolean;
  /** Leaves more of the space above the keyboard to the editor. */
  isEditing?: boolean;
};

export const LetterFooter = ({
  onExport,
  isExportSlow,
  onSave,
  isSaveSlow,
  isEditing,
}: LetterFooterProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isExportVisible = !(isEditing && isLargeText);
  return (
    <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
      {!isEditing && (
        <AppText variant="caption" color="neutral" maxFontSizeMultiplier={1.2} isCentered>
          {t('letters.notAdvice')}
          {/* Android's share sheet does not always offer Print. */}
          {Platform.OS === 'android' && `\n${t('letters.androidPrinting')}`}
        </AppText>
      )}
      <EqualRow>
        {onSave && (
          <Button
            label={t('letters.actions.saveVersion')}
            variant="tinted"
            onPress={onSave}
            isBusy={isSaveSlow}
          />
        )}
        {isExportVisible && (
          <Button
            label={t('letters.actions.exportPdf')}
            icon={Share}
            onPress={onExport}
            isBusy={isExportSlow}
          />
        )}
      </EqualRow>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.sm,
    padding: spacing.md,
    // The paper scrolls under the footer, and has the same color.
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
