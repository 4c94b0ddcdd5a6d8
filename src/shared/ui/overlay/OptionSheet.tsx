import { FlatList, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { ChoiceProps } from '../option';
import { OptionCard } from '../OptionCard';
import { SheetFrame, useSheetContentStyle } from './SheetFrame';

// Enough cards to fill the sheet at its maximum height on a phone.
const INITIAL_OPTION_COUNT = 12;

const OptionSeparator = () => <View style={{ height: spacing.sm }} />;

type OptionSheetProps<Value> = ChoiceProps<Value> & { onClose: () => void };

/** A virtualized radio group in a sheet that closes when an option is chosen. */
export const OptionSheet = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) => {
  const selectValue = (selectedValue: Value) => {
    onClose();
    onChange(selectedValue);
  };
  return (
    <SheetFrame title={label} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <OptionCard option={item} isSelected={item.value === value} onSelect={selectValue} />
        )}
        ItemSeparatorComponent={OptionSeparator}
        initialNumToRender={INITIAL_OPTION_COUNT}
        windowSize={5}
        contentContainerStyle={useSheetContentStyle()}
      />
    </SheetFrame>
  );
};
