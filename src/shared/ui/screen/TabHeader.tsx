import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { SettingsButton } from './SettingsButton';

type TabHeaderProps = { title: string; trailing?: ReactNode };

export const TabHeader = memo(({ title, trailing }: TabHeaderProps) => (
  <View style={styles.header}>
    <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
      {title}
    </AppText>
    {trailing}
    <SettingsButton />
  </View>
));

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
