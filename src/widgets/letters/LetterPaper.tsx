import { memo } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Deferred } from '../../shared/ui/Deferred';

const FIRST_SCREEN_PARAGRAPH_COUNT = 7;

type LetterPaperProps = { body: string };

/** One text view per paragraph, because iOS leaves a very tall text view blank. */
export const LetterPaper = memo(({ body }: LetterPaperProps) => {
  const styles = useStyles();
  const paragraphs = body.split('\n\n').map((paragraph, index) => (
    <AppText key={index} selectable>
      {paragraph}
    </AppText>
  ));
  return (
    <View style={styles.paper}>
      {paragraphs.slice(0, FIRST_SCREEN_PARAGRAPH_COUNT)}
      <Deferred>{paragraphs.slice(FIRST_SCREEN_PARAGRAPH_COUNT)}</Deferred>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  paper: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
}));
