import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, formatDate } from '../calendarDate';
import type { Tone } from '../theme/colors';
import { radius, size, spacing } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';

type DateTileProps = { date: CalendarDate; tone?: Tone };

export const DateTile = memo(({ date, tone = 'accent' }: DateTileProps) => (
  <View
    role="img"
    aria-label={formatDate(date, 'long')}
    style={[styles.tile, { backgroundColor: useColors().tints[tone] }]}
  >
    <AppText aria-hidden variant="micro" color={tone} maxFontSizeMultiplier={1.4}>
      {formatDate(date, 'shortMonth').toUpperCase()}
    </AppText>
    <AppText aria-hidden variant="value" color={tone} maxFontSizeMultiplier={1.4}>
      {formatDate(date, 'day')}
    </AppText>
  </View>
));

const styles = StyleSheet.create({
  tile: {
    minWidth: size.tile,
    minHeight: size.tile,
    padding: spacing.xs,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
