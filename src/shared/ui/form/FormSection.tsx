import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';

type FormSectionProps = { title: string; children: ReactNode };

/** A titled group of fields in a long form. */
export const FormSection = ({ title, children }: FormSectionProps) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  section: {
    gap: spacing.lg,
    marginTop: spacing.sm,
    paddingTop: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  title: { paddingHorizontal: spacing.lg },
}));
