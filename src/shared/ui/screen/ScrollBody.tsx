import { type ReactNode, type RefObject, useCallback, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { RevealContext } from './RevealContext';

type ScrollBodyProps = {
  children: ReactNode;
  /** The screen's primary action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
};

/** Scrolling content that keeps the focused field visible above the keyboard and the footer. */
export const ScrollBody = ({ children, footer, contentStyle, scrollRef }: ScrollBodyProps) => {
  const styles = useStyles();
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
        contentContainerStyle={[
          styles.content,
          contentStyle,
          { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) },
        ]}
      >
        <View ref={contentOriginRef} collapsable={false} style={styles.contentOrigin} />
        <RevealContext value={revealView}>{children}</RevealContext>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  contentOrigin: { position: 'absolute', top: 0 },
  footer: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.card },
}));
