import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

type EmptyStateProps = {
  /** Omit where the actions would not fit beneath it. */
  illustration?: IllustrationName;
  title: string;
  message: string;
  /** The first action is the primary button. */
  actions: Action[];
};

export const EmptyState = ({ illustration, title, message, actions }: EmptyStateProps) => (
  <View style={styles.container}>
    {illustration && <Illustration name={illustration} />}
    <AppText role="heading" variant="title" isCentered>
      {title}
    </AppText>
    <AppText color="neutral" isCentered style={styles.message}>
      {message}
    </AppText>
    {actions.map((action, index) => (
      <Button
        key={action.label}
        {...action}
        variant={index === 0 ? 'primary' : 'tinted'}
        style={styles.button}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  message: { maxWidth: 320, marginBottom: spacing.md },
  button: { width: '100%', maxWidth: 320 },
});
