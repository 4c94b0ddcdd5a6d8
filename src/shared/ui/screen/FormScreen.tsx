import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useTheme';
import type { Action } from '../action';
import { Button, type ButtonVariant } from '../Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

type FormScreenProps = {
  title: string;
  children: ReactNode;
  onSubmit: () => void;
  isSubmitting: boolean;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  headerTrailing?: ReactNode;
  /** Sits beside the submit button, or after the fields when text is large. */
  secondaryAction?: Action;
};

export const FormScreen = ({
  title,
  children,
  onSubmit,
  isSubmitting,
  submitLabel = t('common.actions.save'),
  submitVariant,
  headerTrailing,
  secondaryAction,
}: FormScreenProps) => {
  const isLargeText = useIsLargeText();
  const secondaryButton = secondaryAction && <Button variant="tinted" {...secondaryAction} />;
  const footer = (
    <View style={styles.buttons}>
      {!isLargeText && secondaryButton}
      <Button
        label={submitLabel}
        variant={submitVariant}
        onPress={onSubmit}
        isBusy={isSubmitting}
        style={styles.submitButton}
      />
    </View>
  );
  return (
    <Screen background="card">
      <ScreenHeader title={title} trailing={headerTrailing} />
      <ScrollBody contentStyle={styles.content} footer={footer}>
        {children}
        {isLargeText && secondaryButton}
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  submitButton: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
