import { type ReactNode, type RefObject, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { RevealContext } from './RevealContext';
import { ScreenFooter } from './ScreenFooter';

type KeyboardScrollBodyProps = {
  children: ReactNode;
  /** The screen's primary action, pinned above the safe area and the keyboard. */
  footer: ReactNode;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
};

/** The scrolling fields of a form. It keeps the focused field visible above the keyboard and the footer. */
export const KeyboardScrollBody = ({ children, footer, scrollRef }: KeyboardScrollBodyProps) => {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const contentOriginRef = useRef<View>(null);

  const revealView = useCallback(
    (view: View | null) =>
      contentOriginRef.current?.measureInWindow((_originX, originY) =>
        view?.measureInWindow((_viewX, viewY) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(viewY - originY - spacing.lg, 0) }),
        ),
      ),
    [scrollViewRef],
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + spacing.section}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <View ref={contentOriginRef} collapsable={false} style={styles.contentOrigin} />
        <RevealContext value={revealView}>{children}</RevealContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  contentOrigin: { position: 'absolute', top: 0 },
});
