import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';

type LetterCaptionProps = { text: string };

/** The line above the paper that says whether, and when, its text was saved. */
export const LetterCaption = ({ text }: LetterCaptionProps) => (
  <AppText variant="label" color="neutral" style={styles.caption}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.sm, marginBottom: -spacing.xs },
});
