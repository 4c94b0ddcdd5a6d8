import * as v from 'valibot';
import { t } from '../../shared/i18n/translate';
import { MAX_LEAD_DAYS } from './settings';

export const PRESET_LEAD_DAYS = [30, 14, 7, 3, 1, 0];

const sortDescending = (leadDays: number[]) => [...leadDays].sort((left, right) => right - left);

/** Splits a typed list such as "10, 21 and 45 days" into its entries. */
const splitEntries = (text: string): string[] =>
  text.split(/[\s,;&]+|\band\b|days?\b/i).filter(entry => entry !== '');

const isValidEntry = (entry: string) => /^\d+$/.test(entry) && Number(entry) <= MAX_LEAD_DAYS;

const customLeadDaysField = v.pipe(
  v.string(),
  v.transform(splitEntries),
  v.everyItem(isValidEntry, () => t('settings.leadDays.invalid', { maximum: MAX_LEAD_DAYS })),
  v.mapItems(Number),
);

/** Yields distinct lead days, largest first. */
export const leadDaysFormSchema = v.pipe(
  v.object({ presetDays: v.array(v.number()), customDays: customLeadDaysField }),
  v.forward(
    v.partialCheck(
      [['presetDays'], ['customDays']],
      ({ presetDays, customDays }) => presetDays.length + customDays.length > 0,
      () => t('settings.leadDays.empty'),
    ),
    ['customDays'],
  ),
  v.transform(({ presetDays, customDays }) => ({
    reminderLeadDays: sortDescending([...new Set([...presetDays, ...customDays])]),
  })),
);

export const toLeadDaysFormValues = (leadDays: number[]) => ({
  presetDays: PRESET_LEAD_DAYS.filter(dayCount => leadDays.includes(dayCount)),
  customDays: sortDescending(leadDays)
    .filter(dayCount => !PRESET_LEAD_DAYS.includes(dayCount))
    .join(', '),
});

export const formatLeadDay = (dayCount: number): string =>
  dayCount === 0
    ? t('settings.leadDays.sameDay')
    : t('settings.leadDays.before', { count: dayCount });

/** For example, "7 days and 1 day before, and on the day". */
export const formatLeadDays = (leadDays: number[]): string => {
  const earlierDays = sortDescending(leadDays).filter(dayCount => dayCount > 0);
  const lastDay = earlierDays.pop();
  const includesSameDay = leadDays.includes(0);
  if (lastDay === undefined) {
    return includesSameDay ? formatLeadDay(0) : t('settings.leadDays.none');
  }
  const summary =
    earlierDays.length === 0
      ? formatLeadDay(lastDay)
      : t('settings.leadDays.list', {
          earlier: earlierDays
            .map(dayCount => t('settings.leadDays.days', { dayCount }))
            .join(', '),
          last: formatLeadDay(lastDay),
        });
  return includesSameDay ? t('settings.leadDays.withSameDay', { summary }) : summary;
};
