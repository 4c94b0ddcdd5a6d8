import { memo, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { size, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { FieldFrame, type FieldLabelProps, getSpokenHint } from './FieldFrame';
import { useErrorReveal } from './useErrorReveal';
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

// The surrounding view scrolls, so a multiline input grows instead of scrolling itself.
const multilineProps: TextInputProps = { scrollEnabled: false, textAlignVertical: 'top' };

export const TextField = memo(
  ({
    ref,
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
    const singleLineProps: TextInputProps = isLastField
      ? { returnKeyType: 'done' }
      : nextFieldProps;
    const frameRef = useErrorReveal(error !== undefined, isFocused);
    const inputRef = useRef<TextInput>(null);
    useImperativeHandle(ref, () => inputRef.current as TextInput, []);

    // iOS applies `selectTextOnFocus` only to `focus()`, not to a tap or the Next key.
    const applySelectTextOnFocus = () => {
      if (Platform.OS === 'ios' && inputProps.selectTextOnFocus && inputProps.value) {
        inputRef.current?.setSelection(0, inputProps.value.length);
      }
    };

    return (
      <FieldFrame
        ref={frameRef}
        label={label}
        hint={hint}
        error={error}
        isOptional={isOptional}
        isLabelOnControl
      >
        <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={getSpokenHint({ hint, error, isOptional })}
            autoComplete="off"
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.neutral}
            {...(inputProps.multiline ? multilineProps : singleLineProps)}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              applySelectTextOnFocus();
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
  },
);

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
