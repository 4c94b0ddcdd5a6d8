import { readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { createFakeDevice, linkNativeModules } from './fakeDevice/createFakeDevice';

// The whole app is transformed inside the test, which is slow with an empty Jest cache.
jest.setTimeout(300_000);

it('shows the disclaimer when index.js starts on a fresh device', async () => {
  linkNativeModules(await createFakeDevice());
  // Linking resets the module registry, so React and the renderer are loaded after it.
  const { createElement } = require('react');
  const { render } = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === appName)!;

  const { findByRole, unmount } = render(createElement(getRootComponent()));

  expect(await findByRole('button', { name: 'I understand' }, { timeout: 60_000 })).toBeTruthy();
  unmount();
});

it.each([
  'android/app/src/main/java/com/covertrail/app/MainActivity.kt',
  'ios/CoverTrail/AppDelegate.swift',
])('%s starts the component that index.js registers', path => {
  expect(readFileSync(path, 'utf8')).toContain(`"${appName}"`);
});
