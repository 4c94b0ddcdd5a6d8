import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

type ScrollBodyProps = {
  children: ReactNode;
  /** The screen's primary action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** Scrolling content that keeps the focused field visible above the keyboard and the footer. */
export const ScrollBody = ({ children, footer, contentStyle, scrollRef }: ScrollBodyProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + spacing.section}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          contentStyle,
          { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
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
  footer: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.card },
}));
