import type { ChoiceProps } from '../option';
import { OptionCards } from '../OptionCards';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = ChoiceProps<Value> & { onClose: () => void };

/** A sheet that closes when an option is chosen. */
export const OptionSheet = <Value,>({
  onChange,
  onClose,
  ...choiceProps
}: OptionSheetProps<Value>) => (
  <Sheet title={choiceProps.label} onClose={onClose}>
    <OptionCards
      {...choiceProps}
      onChange={value => {
        onClose();
        onChange(value);
      }}
    />
  </Sheet>
);
