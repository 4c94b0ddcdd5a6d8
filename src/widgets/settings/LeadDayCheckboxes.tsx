import { View } from 'react-native';
import { formatLeadDay, PRESET_LEAD_DAYS } from '../../features/settings/leadDays';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { ToggleRow } from '../../shared/ui/ToggleRow';

type LeadDayCheckboxesProps = { value: number[]; onChange: (leadDays: number[]) => void };

export const LeadDayCheckboxes = ({ value, onChange }: LeadDayCheckboxesProps) => (
  <View style={useStyles().group}>
    {PRESET_LEAD_DAYS.map(dayCount => (
      <ToggleRow
        key={dayCount}
        role="checkbox"
        label={formatLeadDay(dayCount)}
        value={value.includes(dayCount)}
        onChange={isChecked =>
          onChange(
            PRESET_LEAD_DAYS.filter(preset =>
              preset === dayCount ? isChecked : value.includes(preset),
            ),
          )
        }
      />
    ))}
  </View>
);

const useStyles = createThemedStyles(colors => ({
  group: {
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
