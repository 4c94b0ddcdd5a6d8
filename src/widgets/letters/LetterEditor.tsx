import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLetterError } from '../../features/letters/letterText';
import { t } from '../../shared/i18n/translate';
import { radius, spacing, typography } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { FieldError } from '../../shared/ui/form/FieldFrame';

type LetterEditorProps = { initialBody: string; onChangeBody: (body: string) => void };

/**
 * The input is uncontrolled, so a keystroke renders nothing else. It fills the space above the
 * keyboard and scrolls itself, so the platform keeps the caret visible without a second scroller.
 */
export const LetterEditor = ({ initialBody, onChangeBody }: LetterEditorProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [error, setError] = useState(() => getLetterError(initialBody));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={styles.fill}
    >
      <View style={styles.content}>
        <FieldError message={error} />
        {!error && (
          <AppText
            variant="caption"
            color="neutral"
            maxFontSizeMultiplier={1.4}
            style={styles.hint}
          >
            {t('letters.editorHint')}
          </AppText>
        )}
        <TextInput
          multiline
          aria-label={t('letters.editorLabel')}
          accessibilityHint={error}
          autoComplete="off"
          defaultValue={initialBody}
          maxFontSizeMultiplier={2}
          textAlignVertical="top"
          onChangeText={body => {
            setError(getLetterError(body));
            onChangeBody(body);
          }}
          style={[styles.input, !!error && styles.invalidInput]}
        />
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  content: { flex: 1, gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  hint: { paddingHorizontal: spacing.lg },
  input: {
    flex: 1,
    // A lineHeight makes a multiline Android input jump while the user types.
    fontSize: typography.rowTitle.fontSize,
    padding: spacing.lg,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.accent,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    backgroundColor: colors.card,
  },
  invalidInput: { borderColor: colors.error },
}));
