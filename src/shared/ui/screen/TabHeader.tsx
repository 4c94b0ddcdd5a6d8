import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { Action } from '../action';
import { AddButton } from '../AddButton';
import { AppText } from '../AppText';
import { SettingsButton } from './SettingsButton';

// The largest scale at which "Prescriptions" fits beside both buttons on a 320-point screen.
const MAX_TITLE_SCALE = 1.2;

type TabHeaderProps = {
  title: string;
  /** In the header, because a floating button would cover the rows' amounts and chips. */
  addAction?: Action;
};

export const TabHeader = memo(({ title, addAction }: TabHeaderProps) => (
  <View style={styles.header}>
    <AppText
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
    {addAction && <AddButton {...addAction} />}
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
