import * as v from 'valibot';
import { t } from '../../shared/i18n/translate';
import { replaceDataset } from '../backup/replaceDataset';
import { EMPTY_RECORDS } from '../store/recordsReducer';

export const deleteAllFormSchema = v.object({
  confirmation: v.pipe(
    v.string(),
    v.check(
      text => text.trim().toUpperCase() === t('settings.deleteAll.confirmationWord'),
      () => t('settings.deleteAll.confirmationError'),
    ),
  ),
});

/** Returns the app to a fresh install, whose disclaimer is not yet accepted. */
export const deleteAllData = () => replaceDataset(EMPTY_RECORDS);
