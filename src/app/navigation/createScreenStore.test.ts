import { createTestStore } from '../../../test/support/createTestStore';
import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { updateSettings } from '../../features/settings/updateSettings';
import { createScreenStore, UNFOCUSED_UPDATE_DELAY_MS } from './createScreenStore';

beforeEach(installFakeTimers);

const writeWhileSubscribed = async ({ isFocused }) => {
  const { store } = await createTestStore();
  // The reminder sync at launch dispatches actions of its own.
  await jest.runAllTimersAsync();
  const screenFocus = {
    isFocused: jest.fn(() => isFocused),
    addListener: jest.fn(() => jest.fn()),
  };
  const screenStore = createScreenStore(store, screenFocus);
  const listener = jest.fn();
  const unsubscribe = screenStore.subscribe(listener);
  await store.dispatch(updateSettings({ currency: 'EUR' }));
  return { screenStore, screenFocus, listener, unsubscribe };
};

it('notifies a focused screen of a write immediately', async () => {
  const { listener } = await writeWhileSubscribed({ isFocused: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('for an unfocused screen', () => {
  it('sends no notification during the write', async () => {
    const { listener } = await writeWhileSubscribed({ isFocused: false });

    expect(listener).not.toHaveBeenCalled();
  });

  it('returns the current state before the notification', async () => {
    const { screenStore } = await writeWhileSubscribed({ isFocused: false });

    expect(screenStore.getState().records.settings.currency).toBe('EUR');
  });

  it('notifies after UNFOCUSED_UPDATE_DELAY_MS', async () => {
    const { listener } = await writeWhileSubscribed({ isFocused: false });

    jest.advanceTimersByTime(UNFOCUSED_UPDATE_DELAY_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('notifies immediately on focus', async () => {
    const { screenFocus, listener } = await writeWhileSubscribed({ isFocused: false });
    const [[, handleFocus]] = screenFocus.addListener.mock.calls;

    screenFocus.isFocused.mockReturnValue(true);
    handleFocus();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('cancels the pending notification on unsubscribe', async () => {
    const { listener, unsubscribe } = await writeWhileSubscribed({ isFocused: false });

    unsubscribe();
    jest.advanceTimersByTime(UNFOCUSED_UPDATE_DELAY_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});
