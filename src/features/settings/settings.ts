import * as v from 'valibot';
import { CURRENCIES } from '../../shared/money';
import { createIntegerColumn, timestampColumn } from '../../shared/validation/columnSchemas';

export const MAX_LEAD_DAYS = 60;

export const settingsSchema = v.object({
  disclaimerAcceptedAt: v.nullable(timestampColumn),
  currency: v.picklist(CURRENCIES),
  notificationsOn: v.boolean(),
  refillRemindersOn: v.boolean(),
  reminderLeadDays: v.pipe(
    v.array(createIntegerColumn(0, MAX_LEAD_DAYS)),
    v.check(leadDays => new Set(leadDays).size === leadDays.length),
  ),
  /** Android reports "never asked" as denied, so the request itself is recorded. */
  hasRequestedPermission: v.boolean(),
  lastBackupAt: v.nullable(timestampColumn),
  /** The time of the oldest change that no backup contains. */
  firstChangeSinceBackupAt: v.nullable(timestampColumn),
  backupPromptDismissedAt: v.nullable(timestampColumn),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  currency: 'USD',
  notificationsOn: true,
  refillRemindersOn: false,
  reminderLeadDays: [7, 1],
  hasRequestedPermission: false,
  lastBackupAt: null,
  firstChangeSinceBackupAt: null,
  backupPromptDismissedAt: null,
};
