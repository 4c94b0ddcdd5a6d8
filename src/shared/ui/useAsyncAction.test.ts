import { act, renderHook } from '@testing-library/react-native';
import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { PROGRESS_DELAY_MS } from '../theme/metrics';
import { useAsyncAction } from './useAsyncAction';

beforeEach(installFakeTimers);

const advanceTime = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const startAction = (durationMs: number) => {
  const action = jest.fn(() => new Promise(resolve => setTimeout(resolve, durationMs)));
  const { result } = renderHook(() => useAsyncAction(action));
  const [runAction] = result.current;
  runAction();
  return { action, runAction, getIsSlow: () => result.current[1] };
};

it('ignores a call while an earlier one is pending', () => {
  const { action, runAction } = startAction(10);

  runAction();

  expect(action).toHaveBeenCalledTimes(1);
});

it.each([
  { durationMs: 1000, elapsedMs: PROGRESS_DELAY_MS - 1, expected: false },
  { durationMs: 1000, elapsedMs: PROGRESS_DELAY_MS, expected: true },
  { durationMs: 1000, elapsedMs: 1000, expected: false },
  { durationMs: 10, elapsedMs: PROGRESS_DELAY_MS, expected: false },
])(
  'returns isSlow $expected at $elapsedMs ms into an action of $durationMs ms',
  async ({ durationMs, elapsedMs, expected }) => {
    const { getIsSlow } = startAction(durationMs);

    await advanceTime(elapsedMs);

    expect(getIsSlow()).toBe(expected);
  },
);
