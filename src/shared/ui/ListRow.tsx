import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useTheme';
import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  /** A chip or value. It moves under the title when text is large. */
  trailing?: ReactNode;
  /** A separate control, rendered outside the row's own touch target. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron,
  onPress,
}: ListRowProps) => {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={isLargeText ? 5 : 3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="neutral" numberOfLines={isLargeText ? 6 : 3}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Icon icon={ChevronRight} size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  // Aligns an icon button's glyph, instead of its touch target, with the text above it.
  control: { marginRight: -spacing.xs },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
});
