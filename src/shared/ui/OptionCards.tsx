import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { ChoiceProps } from './option';
import { OptionCard } from './OptionCard';

/** A radio group of full-width cards. */
export const OptionCards = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <OptionCard
        key={String(option.value)}
        option={option}
        isSelected={option.value === value}
        onSelect={onChange}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
