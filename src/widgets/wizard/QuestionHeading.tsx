import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';

type QuestionHeadingProps = { title: string; purpose: string };

export const QuestionHeading = ({ title, purpose }: QuestionHeadingProps) => (
  <View style={styles.container}>
    <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
      {title}
    </AppText>
    <AppText color="neutral">{purpose}</AppText>
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
