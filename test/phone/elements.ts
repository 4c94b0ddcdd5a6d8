import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

export type TestElement = ReturnType<typeof screen.getByRole>;

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export const getHeading = (name: string) => screen.getByRole('heading', { name });

/** Lists the native views that contain `element`, innermost first. */
export const listAncestors = ({ parent }: TestElement): TestElement[] => {
  if (!parent) {
    return [];
  }
  return typeof parent.type === 'string'
    ? [parent, ...listAncestors(parent)]
    : listAncestors(parent);
};

export const listAncestorProps = (element: TestElement) =>
  listAncestors(element).map(ancestor => ancestor.props);

export const listAncestorStyles = (element: TestElement): ViewStyle[] =>
  listAncestorProps(element).map(({ style }) => StyleSheet.flatten(style) ?? {});

/** Returns the react-native-screens view of the innermost stack route that contains `element`. */
export const getNativeScreen = (element: TestElement): TestElement => {
  const nativeScreen = listAncestors(element).find(({ props }) => props.onNativeDismissCancelled);
  if (!nativeScreen) {
    throw new Error('element must be inside a native stack route');
  }
  return nativeScreen;
};
