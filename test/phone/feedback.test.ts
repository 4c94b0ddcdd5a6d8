import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { durationMs } from '../../src/shared/theme/metrics';
import { advanceTime, fillField, pressControl } from '../support/renderApp';
import { openWizard } from '../support/wizardFlows';
import { getButton, getNativeScreen, type TestElement } from './elements';
import { openCalendar, openHome, openPaymentEditor } from './openScreen';

describe('pressed state', () => {
  const measurePressedOpacity = async (control: TestElement) => {
    fireEvent(control, 'responderGrant', { persist: jest.fn(), nativeEvent: {} });
    await advanceTime();
    return StyleSheet.flatten(control.props.style)?.opacity;
  };

  it('dims a button', async () => {
    await openHome();
    expect(await measurePressedOpacity(getButton('Log payment'))).toBeLessThan(1);
  });

  it.each([/January 5, 2027/, /^Previous month$/])('dims the calendar control %s', async name => {
    await openCalendar();
    expect(await measurePressedOpacity(getButton(name))).toBeLessThan(1);
  });

  it('dims a month of the chart', async () => {
    await openPaymentEditor();
    await fillField('Amount paid', '25');
    await pressControl('Save');
    await pressControl('Costs', 'tab');
    const month = screen.getByRole('radio', { name: /^January 2027/ });
    expect(await measurePressedOpacity(month)).toBeLessThan(1);
  });
});

describe('reduced motion', () => {
  beforeEach(() => jest.mocked(AccessibilityInfo.addEventListener).mockClear());

  const enableReducedMotion = () => {
    const subscriptions = jest.mocked(AccessibilityInfo.addEventListener).mock.calls as unknown as [
      eventName: string,
      listener: (isEnabled: boolean) => void,
    ][];
    act(() =>
      subscriptions
        .filter(([eventName]) => eventName === 'reduceMotionChanged')
        .forEach(([, listener]) => listener(true)),
    );
  };

  const listOverlayDurations = () =>
    screen
      .UNSAFE_getAllByType(Animated.View)
      .flatMap(({ props }) => StyleSheet.flatten(props.style)?.animationDuration ?? []);

  it('is off by default, so a sheet and its backdrop animate', async () => {
    await openCalendar();
    expect(listOverlayDurations()).toEqual([durationMs.short, durationMs.short]);
  });

  it('removes the animation of a sheet and its backdrop', async () => {
    await openCalendar();
    enableReducedMotion();
    expect(listOverlayDurations()).toEqual([0, 0]);
  });

  it.each([
    ['root', openPaymentEditor],
    ['wizard', openWizard],
  ])('removes the transition of the %s stack', async (_stackName, openScreen) => {
    await openScreen();
    enableReducedMotion();
    expect(getNativeScreen(getButton('Back')).props.stackAnimation).toBe('none');
  });
});

it('shows no spinner on Save while a dialog awaits an answer', async () => {
  await openPaymentEditor();
  await fillField('Amount paid', '25');
  await pressControl('Save and add another');
  await pressControl('Save');
  await advanceTime(1000);
  expect(getButton('Cancel')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
});
