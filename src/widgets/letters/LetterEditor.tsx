import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { getLetterError } from '../../features/letters/letterText';
import { t } from '../../shared/i18n/translate';
import { radius, spacing, typography } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { FieldError } from '../../shared/ui/form/FieldFrame';
import { inputPresets } from '../../shared/ui/form/inputPresets';

type LetterEditorProps = { initialBody: string; onChangeBody: (body: string) => void };

/**
 * The input is controlled, because a change of theme or text size resets a native input to its
 * `defaultValue`. It scrolls itself, so the platform keeps the caret visible.
 */
export const LetterEditor = ({ initialBody, onChangeBody }: LetterEditorProps) => {
  const styles = useStyles();
  const [body, setBody] = useState(initialBody);
  const error = getLetterError(body);
  return (
    <View style={styles.content}>
      <FieldError message={error} />
      {!error && (
        <AppText variant="caption" color="neutral" maxFontSizeMultiplier={1.4} style={styles.hint}>
          {t('letters.editorHint')}
        </AppText>
      )}
      <TextInput
        {...inputPresets.paragraph}
        aria-label={t('letters.editorLabel')}
        accessibilityHint={error}
        autoComplete="off"
        value={body}
        maxFontSizeMultiplier={2}
        textAlignVertical="top"
        onChangeText={text => {
          setBody(text);
          onChangeBody(text);
        }}
        style={[styles.input, !!error && styles.invalidInput]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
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
