import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme/metrics';

type LetterScrollViewProps = { children: ReactNode; ref?: Ref<ComponentRef<typeof ScrollView>> };

export const LetterScrollView = ({ children, ref }: LetterScrollViewProps) => (
  // Focusable, so that a keyboard can scroll a letter that contains no control.
  <ScrollView ref={ref} tabIndex={0} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
