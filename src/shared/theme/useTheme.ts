import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, colorsByScheme } from './colors';

export const ColorSchemeContext = createContext<keyof typeof colorsByScheme>('light');

export const useColors = (): Colors => colorsByScheme[useContext(ColorSchemeContext)];

/** Builds one stylesheet per color scheme, and returns the hook that selects between them. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
};

const MIN_SCALED_ROW_WIDTH = 280;

/** True when text is too large for side-by-side content, which should then stack vertically. */
export const useIsLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_ROW_WIDTH;
};
