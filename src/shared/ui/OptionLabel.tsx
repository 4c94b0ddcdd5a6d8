import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

type OptionLabelProps = { label: string; description?: string };

export const OptionLabel = memo(({ label, description }: OptionLabelProps) => (
  <View style={styles.text}>
    <AppText variant="rowTitle">{label}</AppText>
    {!!description && (
      <AppText variant="caption" color="neutral">
        {description}
      </AppText>
    )}
  </View>
));

const styles = StyleSheet.create({ text: { flex: 1 } });
