import { fireEvent, screen } from '@testing-library/react-native';
import { buildLetterVersion } from '../../../dev/scenarios/buildRows';
import { buildScenarioLetter } from '../../../dev/scenarios/buildScenarioLetter';
import { openLetter, readyAppeal, typeLetter } from '../../../test/support/letterFlows';
import { chooseMenuAction, fillField, pressControl } from '../../../test/support/renderApp';
import { readDataset } from '../../features/database/readDatabase';
import { StorageFullError } from '../../shared/services/files';

// https://github.com/fighthealthinsurance/fighthealthinsurance/pull/1020
it('includes an unsaved edit in the PDF and in the version', async () => {
  const services = await openLetter();
  await pressControl('Edit');
  const { value } = screen.getByLabelText('Letter text').props;
  await fillField('Letter text', `${value}\n\nPlease call after 3 pm.`);

  await pressControl('Export PDF');

  expect(services.shareSheet.sharedFiles[0].content).toContain('Please call after 3 pm.');
  expect((await readDataset(services.database)).letterVersions[0].body).toContain(
    'Please call after 3 pm.',
  );
});

// https://github.com/react-native-share/react-native-share/issues/1664
it('keeps version 1 and shows no error when the share sheet is cancelled', async () => {
  const services = await openLetter();
  jest.spyOn(services.shareSheet, 'shareFile').mockResolvedValue(false);

  await pressControl('Export PDF');

  expect(screen.queryByText(/could not/)).toBeNull();
  expect(await readDataset(services.database)).toMatchObject({
    appeals: [{ status: 'ready' }],
    letterVersions: [{ version: 1 }],
  });
});

it('records one version when Save and Export are tapped together', async () => {
  const services = await openLetter();

  fireEvent.press(screen.getByRole('button', { name: 'Save version' }));
  await pressControl('Export PDF');

  expect((await readDataset(services.database)).letterVersions).toHaveLength(1);
});

it('keeps the edited text when saving fails', async () => {
  const services = await openLetter();
  await typeLetter('My own words');
  jest.spyOn(services.database, 'executeBatch').mockRejectedValue(new Error('injected'));

  await pressControl('Save version');

  expect(screen.getByText(/^That could not be saved/)).toBeVisible();
  expect(screen.getByText('My own words')).toBeVisible();
});

it.each([
  [new Error('injected'), /^Your letter is saved, but the PDF could not be shared/],
  [new StorageFullError(), /^This phone is out of space/],
])('reports the PDF failure %p', async (error, expectedMessage) => {
  const services = await openLetter();
  jest.spyOn(services.pdfRenderer, 'renderPdf').mockRejectedValue(error);

  await pressControl('Export PDF');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('exports an earlier version as it was saved', async () => {
  const services = await openLetter({
    appeals: [readyAppeal],
    letterVersions: [
      buildLetterVersion({ appealId: readyAppeal.id, body: 'First text' }),
      buildScenarioLetter(readyAppeal, 2),
    ],
  });
  await chooseMenuAction(/^Version 1/);

  await pressControl('Export PDF');

  expect(services.shareSheet.sharedFiles[0].content).toContain('First text');
});

it('opens the submission form from the banner after an export', async () => {
  await openLetter();
  await pressControl('Export PDF');

  await pressControl('Mark as submitted');

  expect(screen.getByLabelText(/^Confirmation number/)).toBeVisible();
});

it('shows no submission banner before an export', async () => {
  await openLetter();

  await pressControl('Save version');

  expect(screen.queryByText('Sign it, then send it')).toBeNull();
});
