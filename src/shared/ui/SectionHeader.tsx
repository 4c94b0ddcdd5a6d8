import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/metrics';
import type { Action } from './action';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

type SectionHeaderProps = { title: string; action?: Action };

export const SectionHeader = ({ title, action }: SectionHeaderProps) => (
  <View style={styles.header}>
    <AppText role="heading" variant="label" color="neutral">
      {title}
    </AppText>
    {action && <TextButton {...action} />}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: size.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
