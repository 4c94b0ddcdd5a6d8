import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render(props: TextProps, ref: unknown): ReactNode };

const scaleComponent = (component: ForwardRefComponent, fontScale: number) => {
  const { render } = component;
  component.render = (props, ref) => {
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
};

/** Applies a system text size as a phone does. react-native-web has no such setting. */
export const simulateFontScale = (fontScale: number): void => {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  scaleComponent(Text as unknown as ForwardRefComponent, fontScale);
  scaleComponent(TextInput as unknown as ForwardRefComponent, fontScale);
};
