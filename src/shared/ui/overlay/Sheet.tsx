import { ScrollView } from 'react-native';
import { SheetFrame, type SheetProps, useSheetContentStyle } from './SheetFrame';

/** A bottom sheet for choices. Text fields belong on a screen, which avoids the keyboard. */
export const Sheet = ({ children, ...frameProps }: SheetProps) => (
  <SheetFrame {...frameProps}>
    <ScrollView contentContainerStyle={useSheetContentStyle()}>{children}</ScrollView>
  </SheetFrame>
);
