import { buildAppeal, buildDataset, buildFollowUp } from '../../../dev/scenarios/buildRows';
import { createReminderStore, insertAppeal } from '../../../test/support/createReminderStore';
import type { TestOptions } from '../../../test/support/createTestServices';
import { saveFollowUp } from '../deadlines/followUpThunks';
import { updateSettings } from '../settings/updateSettings';
import { recordsLoaded } from '../store/recordsReducer';
import { refreshEnvironment } from '../store/sessionThunks';
import { selectIsPermissionDenied } from './reminderSelectors';

const appeal = buildAppeal({ deadline: '2027-01-18' });
const followUp = buildFollowUp({ dueDate: '2027-02-01' });

describe('the notification permission', () => {
  it('is not requested while the schedule is empty', async () => {
    const context = await createReminderStore();
    expect(await context.notifier.hasPermission()).toBe(false);
  });

  it.each([
    ['the first appeal', insertAppeal(appeal)],
    ['the first follow-up', saveFollowUp(followUp)],
    ['switching refill reminders on', updateSettings({ refillRemindersOn: true })],
    ['a restore', recordsLoaded(buildDataset({ appeals: [appeal] }))],
  ])('is requested after %s', async (_description, action) => {
    const context = await createReminderStore();
    await context.dispatchAndSync(action);
    expect(await context.notifier.hasPermission()).toBe(true);
  });

  it('is requested when reminders are switched on', async () => {
    const context = await createReminderStore({
      dataset: { settings: { notificationsOn: false } },
    });
    await context.dispatchAndSync(updateSettings({ notificationsOn: true }));
    expect(await context.notifier.hasPermission()).toBe(true);
  });

  describe('once denied', () => {
    const options: TestOptions = { permission: 'denied', dataset: { appeals: [appeal] } };

    it('is not requested again at the next write', async () => {
      const context = await createReminderStore(options);
      const requestPermission = jest.spyOn(context.notifier, 'requestPermission');

      await context.dispatchAndSync(saveFollowUp(followUp));

      expect(requestPermission).not.toHaveBeenCalled();
    });

    it('is not reported while reminders are switched off', async () => {
      const context = await createReminderStore(options);
      await context.dispatchAndSync(updateSettings({ notificationsOn: false }));
      expect(selectIsPermissionDenied(context.store.getState())).toBe(false);
    });

    it('schedules on resume after a grant in the system settings', async () => {
      const context = await createReminderStore(options);
      context.notifier.setPermission('granted');

      await context.dispatchAndSync(refreshEnvironment());

      expect(context.listTimes()).toHaveLength(2);
    });
  });
});
