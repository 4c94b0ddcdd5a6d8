import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, renderApp } from '../../test/support/renderApp';

it('skips the disclaimer on the launch after it was accepted', async () => {
  const services = await renderApp();
  await pressControl('I understand');
  screen.unmount();

  await launchApp(services);

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
