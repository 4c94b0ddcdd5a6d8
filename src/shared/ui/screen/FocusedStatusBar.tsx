import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StatusBar } from 'react-native';
import { ColorSchemeContext } from '../../theme/useTheme';

type FocusedStatusBarProps = { isOverGradient?: boolean };

/** Sets the status bar style only while its screen is focused, because tabs stay mounted. */
export const FocusedStatusBar = ({ isOverGradient }: FocusedStatusBarProps) => {
  const isDark = useContext(ColorSchemeContext) === 'dark';
  return useIsFocused() ? (
    <StatusBar barStyle={isDark || isOverGradient ? 'light-content' : 'dark-content'} />
  ) : null;
};
