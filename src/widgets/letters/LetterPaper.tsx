import { memo } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';

type LetterPaperProps = { body: string };

/** One text view per paragraph, because iOS leaves a very tall text view blank. */
export const LetterPaper = memo(({ body }: LetterPaperProps) => {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      {body.split('\n\n').map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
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
