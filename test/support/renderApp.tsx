import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../../src/app/App';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { installFakeTimers } from './installFakeTimers';

// Without fake timers, the chart's timers fire after teardown.
beforeEach(installFakeTimers);

/** Advances the fake timers by `milliseconds`, and lets pending promises and renders finish. */
export const advanceTime = (milliseconds = 50) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(milliseconds);
  });

/** Mounts the app on existing services. After `screen.unmount()`, this is a relaunch. */
export const launchApp = async (services: TestServices) => {
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
};

export const renderApp = async (options?: TestOptions) => {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
};

export const changeAppState = async (appState: AppStateStatus) => {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() =>
    listeners.forEach(([eventName, listener]) => eventName === 'change' && listener(appState)),
  );
  await advanceTime();
};

export const resumeApp = () => changeAppState('active');

/** Presses the one visible control with this role and accessible name. */
export const pressControl = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const fillField = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const chooseMenuAction = async (name: string | RegExp) => {
  await pressControl('More actions');
  await pressControl(name);
};
