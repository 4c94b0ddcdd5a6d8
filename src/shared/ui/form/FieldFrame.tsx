import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

export type FieldLabelProps = {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
};

/** What a screen reader says after the label and value of a text or select field. */
export const getSpokenHint = ({ hint, error, isOptional }: Omit<FieldLabelProps, 'label'>) =>
  [isOptional && t('common.optional'), error ?? hint].filter(Boolean).join('. ') || undefined;

type FieldFrameProps = FieldLabelProps & {
  children: ReactNode;
  ref?: Ref<View>;
  /** Hides the label from screen readers, for a control that speaks it. A group of choices cannot. */
  isLabelOnControl?: boolean;
};

/** The label above a control, and its hint or error below. */
export const FieldFrame = ({
  ref,
  label,
  hint,
  error,
  isOptional,
  isLabelOnControl,
  children,
}: FieldFrameProps) => (
  <View ref={ref} collapsable={false} style={styles.frame}>
    <View style={styles.labelRow} aria-hidden={isLabelOnControl}>
      <AppText variant="label" color="neutral" style={styles.label}>
        {label}
      </AppText>
      {isOptional && (
        <AppText variant="caption" color="neutral">
          {t('common.optional')}
        </AppText>
      )}
    </View>
    {children}
    <FieldError message={error} />
    {!error && !!hint && (
      <AppText variant="caption" color="neutral" style={styles.message}>
        {hint}
      </AppText>
    )}
  </View>
);

type FieldErrorProps = { message?: string };

export const FieldError = ({ message }: FieldErrorProps) => {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="chip" color="error" style={styles.message}>
      {message}
    </AppText>
  ) : null;
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
  message: { paddingHorizontal: spacing.lg },
});
