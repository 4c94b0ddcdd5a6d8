import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useTheme';
import type { Action } from '../action';
import { Button, type ButtonVariant } from '../Button';
import { KeyboardScrollBody } from './KeyboardScrollBody';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type FormScreenProps = {
  title: string;
  children: ReactNode;
  onSubmit: () => void;
  isSubmitSlow: boolean;
  /** From `useFormScreen`. Null for a form that may be left without the discard question. */
  formHost: ReactNode;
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
  isSubmitSlow,
  formHost,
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
        isBusy={isSubmitSlow}
        style={styles.submitButton}
      />
    </View>
  );
  return (
    <Screen background="card">
      <ScreenHeader title={title} trailing={headerTrailing} />
      <KeyboardScrollBody footer={footer}>
        {children}
        {isLargeText && secondaryButton}
      </KeyboardScrollBody>
      {formHost}
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  submitButton: { flex: 1 },
});
