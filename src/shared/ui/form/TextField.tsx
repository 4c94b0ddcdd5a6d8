import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { size, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export type TextFieldProps = FieldLabelProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>;
    trailing?: ReactNode;
    /** Makes the return key close the keyboard instead of focusing the next field. */
    isLastField?: boolean;
  };

const nextFieldProps: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

// The surrounding ScrollBody scrolls, so a multiline input grows instead of scrolling itself.
const multilineProps: TextInputProps = { scrollEnabled: false, textAlignVertical: 'top' };

export const TextField = ({
  label,
  hint,
  error,
  isOptional,
  trailing,
  isLastField,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const singleLineProps: TextInputProps = isLastField ? { returnKeyType: 'done' } : nextFieldProps;
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.neutral}
          {...(inputProps.multiline ? multilineProps : singleLineProps)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm,
    fontSize: 16,
    // The box's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingTop: spacing.md, paddingBottom: spacing.md },
});
