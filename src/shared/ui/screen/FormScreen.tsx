import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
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
};

export const FormScreen = ({
  title,
  children,
  onSubmit,
  isSubmitting,
  submitLabel = t('common.actions.save'),
  submitVariant,
}: FormScreenProps) => (
  <Screen background="card">
    <ScreenHeader title={title} />
    <ScrollBody
      contentStyle={styles.content}
      footer={
        <Button
          label={submitLabel}
          variant={submitVariant}
          onPress={onSubmit}
          isBusy={isSubmitting}
        />
      }
    >
      {children}
    </ScrollBody>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
