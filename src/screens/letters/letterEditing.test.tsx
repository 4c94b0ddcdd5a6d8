import { screen } from '@testing-library/react-native';
import {
  openAppealDetail,
  openLetter,
  readyDataset,
  typeLetter,
} from '../../../test/support/letterFlows';
import {
  advanceTime,
  changeAppState,
  chooseMenuAction,
  launchApp,
  pressControl,
} from '../../../test/support/renderApp';
import { readDataset } from '../../features/database/readDatabase';
import { AUTOSAVE_DELAY_MS } from './useDraftAutosave';

it('keeps unsaved edits after leaving the screen', async () => {
  await openLetter();
  await typeLetter('My own words');

  await pressControl('Back');
  await pressControl(/^(Build|Edit) letter$/);

  expect(screen.getByText('My own words')).toBeVisible();
});

it('stores the draft at once when the app leaves the foreground', async () => {
  const services = await openLetter();
  await typeLetter('My own words');

  await changeAppState('background');

  expect((await readDataset(services.database)).letterDrafts).toMatchObject([
    { body: 'My own words' },
  ]);
});

it('keeps unsaved edits after a relaunch', async () => {
  const services = await openLetter();
  await typeLetter('My own words');
  await advanceTime(AUTOSAVE_DELAY_MS);
  screen.unmount();

  await launchApp(services);
  await openAppealDetail();
  await pressControl(/^(Build|Edit) letter$/);

  expect(screen.getByText('My own words')).toBeVisible();
});

it('asks before leaving when the draft could not be stored', async () => {
  const services = await openLetter();
  jest.spyOn(services.database, 'executeBatch').mockRejectedValue(new Error('injected'));
  await typeLetter('My own words');
  await advanceTime(AUTOSAVE_DELAY_MS);

  await pressControl('Back');

  expect(screen.getByText('Leave without your edits?')).toBeVisible();
});

it('keeps edits that could not be stored after a visit to another screen', async () => {
  const services = await openLetter(readyDataset);
  jest.spyOn(services.database, 'executeBatch').mockRejectedValue(new Error('injected'));
  await typeLetter('My own words');
  await pressControl('Done');

  await chooseMenuAction(/^Version 1/);
  await pressControl('Back');

  expect(screen.getByText('My own words')).toBeVisible();
});

it('retries a failed draft write when the screen loses focus', async () => {
  const services = await openLetter(readyDataset);
  jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(new Error('injected'));
  await typeLetter('My own words');
  await pressControl('Done');

  await chooseMenuAction(/^Version 1/);

  expect((await readDataset(services.database)).letterDrafts).toMatchObject([
    { body: 'My own words' },
  ]);
});

it('rejects a letter of more than 50,000 characters', async () => {
  const services = await openLetter();
  await typeLetter('a'.repeat(50_001));

  await pressControl('Save version');

  expect(screen.getByText('Keep this to 50,000 characters. It is 1 over.')).toBeVisible();
  expect((await readDataset(services.database)).letterVersions).toEqual([]);
});
