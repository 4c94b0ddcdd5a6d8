import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';

export type FieldLabelProps = {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
};

type FieldFrameProps = FieldLabelProps & { children: ReactNode };

/** The label above a control, and its hint or error below. */
export const FieldFrame = ({ label, hint, error, isOptional, children }: FieldFrameProps) => (
  <View style={styles.frame}>
    <View style={styles.labelRow} aria-hidden>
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
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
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
