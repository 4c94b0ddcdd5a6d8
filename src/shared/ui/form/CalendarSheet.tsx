import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions, View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import { type CalendarDate, toCalendarDate, toLocalInstant } from '../../calendarDate';
import { radius, size, typography } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Deferred } from '../Deferred';
import { Icon } from '../Icon';
import { Sheet } from '../overlay/Sheet';

type CalendarSheetProps = {
  title: string;
  date: CalendarDate | null;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
};

const GRID_HEIGHT = 320;

const components = {
  IconPrev: <Icon icon={ChevronLeft} color="accent" />,
  IconNext: <Icon icon={ChevronRight} color="accent" />,
};

export const CalendarSheet = ({
  title,
  date,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: CalendarSheetProps) => (
  <Sheet title={title} onClose={onClose}>
    <View style={{ minHeight: size.touchTarget + GRID_HEIGHT }}>
      <Deferred>
        <DateTimePicker
          mode="single"
          date={date ? toLocalInstant(date) : undefined}
          minDate={toLocalInstant(minDate)}
          maxDate={toLocalInstant(maxDate)}
          onChange={selection => onSelect(toCalendarDate(new Date(Number(selection.date))))}
          containerHeight={GRID_HEIGHT}
          components={components}
          styles={usePickerStyles()}
        />
      </Deferred>
    </View>
  </Sheet>
);

// Larger text overlaps the arrows and the neighboring days. The date can also be typed.
const MAX_FONT_SCALE = 1.2;

const usePickerStyles = () => {
  const colors = useColors();
  // The library's labels take no `maxFontSizeMultiplier`, so their size offsets the excess scale.
  const sizeFactor = Math.min(MAX_FONT_SCALE / useWindowDimensions().fontScale, 1);
  const buildLabelStyle = (variant: keyof typeof typography, color: string) => ({
    ...typography[variant],
    fontSize: typography[variant].fontSize * sizeFactor,
    lineHeight: typography[variant].lineHeight * sizeFactor,
    color,
  });
  const target = {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const cell = { borderRadius: radius.tile };
  const label = buildLabelStyle('body', colors.text);
  const selectorLabel = buildLabelStyle('value', colors.text);
  const selectedCell = { backgroundColor: colors.accentFill };
  const selectedLabel = { color: colors.onFill };
  return {
    button_prev: target,
    button_next: target,
    month_selector: target,
    year_selector: target,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    weekday_label: buildLabelStyle('caption', colors.neutral),
    day: cell,
    month: cell,
    year: cell,
    day_label: label,
    month_label: label,
    year_label: label,
    today: { backgroundColor: colors.tints.accent },
    disabled: { opacity: 0.35 },
    selected: selectedCell,
    selected_month: selectedCell,
    selected_year: selectedCell,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
  };
};
