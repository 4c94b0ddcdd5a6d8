import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Step, STEP_COUNT } from '../../features/wizard/questions';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { ProgressBar } from '../../shared/ui/ProgressBar';

type StepProgressProps = { step: Step; fraction: number };

export const StepProgress = memo(({ step, fraction }: StepProgressProps) => {
  const name = t(`wizard.steps.step${step}`);
  const label = t('wizard.progress', { step, stepCount: STEP_COUNT, name });
  return (
    <View style={styles.container}>
      <ProgressBar label={label} fraction={fraction} />
      <AppText aria-hidden variant="caption" color="neutral" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
