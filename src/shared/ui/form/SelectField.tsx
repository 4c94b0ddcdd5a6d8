import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { ChoiceProps } from '../option';
import { OptionSheet } from '../overlay/OptionSheet';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps, getSpokenHint } from './FieldFrame';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export type SelectFieldProps<Value> = ChoiceProps<Value> & FieldLabelProps;

export const SelectField = <Value,>({
  options,
  value,
  onChange,
  ...labelProps
}: SelectFieldProps<Value>) => {
  const boxStyles = useFieldBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const valueLabel = selectedOption?.label ?? t('common.choose');
  return (
    <FieldFrame {...labelProps} isLabelOnControl>
      <Touchable
        aria-label={`${labelProps.label}, ${valueLabel}`}
        accessibilityHint={getSpokenHint(labelProps)}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[boxStyles.box, styles.select, !!labelProps.error && boxStyles.invalid]}
      >
        <AppText color={selectedOption ? 'text' : 'neutral'} numberOfLines={3} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon icon={ChevronDown} size={20} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={labelProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  select: { gap: spacing.sm, paddingHorizontal: spacing.lg - 2, paddingVertical: spacing.sm },
  value: { flex: 1, fontSize: 16 },
});
