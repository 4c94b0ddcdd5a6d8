import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { ScreenFooter } from './ScreenFooter';

type ScrollBodyProps = { children: ReactNode; footer?: ReactNode; scrollRef?: Ref<ScrollView> };

/** The scrolling content of a screen without text fields, above an optional pinned `footer`. */
export const ScrollBody = ({ children, footer, scrollRef }: ScrollBodyProps) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xxl + (footer ? 0 : insets.bottom);
  return (
    <>
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
