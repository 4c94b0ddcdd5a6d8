import { Platform, type ViewProps } from 'react-native';

/**
 * Props for the parent of `tab` controls. iOS maps neither `tab` nor `tablist` to a trait, but
 * VoiceOver reads the children of a native view with the tab bar trait as tabs.
 */
export const tabListProps = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});
