import { t } from '../../shared/i18n/translate';
import type { DialogOptions } from '../../shared/ui/overlay/Dialog';
import type { Appeal } from './appeal';

/**
 * Asks whether an edit of a plan or a prescription also applies to `appeals`. Confirming updates
 * their snapshots, and the alternative keeps them. Returns null if `appeals` is empty.
 */
export const buildSnapshotDialog = (
  appeals: Appeal[],
  buildMessage: (firstAppeal: Appeal, count: number) => string,
): DialogOptions | null => {
  const [firstAppeal] = appeals;
  if (!firstAppeal) {
    return null;
  }
  const count = appeals.length;
  return {
    title: t('appeals.snapshotDialog.title', { count }),
    message: buildMessage(firstAppeal, count),
    confirmLabel: t('appeals.snapshotDialog.confirm', { count }),
    alternativeLabel: t('appeals.snapshotDialog.keep', { count }),
  };
};
