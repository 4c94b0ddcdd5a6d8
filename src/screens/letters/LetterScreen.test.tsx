import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildAppeal,
  buildLetterVersion,
  type DatasetOverrides,
} from '../../../dev/scenarios/buildRows';
import { buildScenarioLetter } from '../../../dev/scenarios/buildScenarioLetter';
import { buildAnsweredAppeal } from '../../../test/support/buildAnsweredAppeal';
import type { TestServices } from '../../../test/support/createTestServices';
import {
  advanceTime,
  changeAppState,
  chooseMenuAction,
  fillField,
  launchApp,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { readDataset } from '../../features/database/readDatabase';
import { StorageFullError } from '../../shared/services/files';

const appeal = buildAppeal();
const appealId = appeal.id;
const readyAppeal = { ...appeal, status: 'ready' as const };
const readyDataset = { appeals: [readyAppeal], letterVersions: [buildScenarioLetter(appeal)] };
const OPENING = /^I am asking you to reconsider/;

const openAppealDetail = () => pressControl(/Step therapy/);

const openLetter = async (dataset?: DatasetOverrides) => {
  const services = await renderApp({ dataset: { appeals: [appeal], ...dataset } });
  await openAppealDetail();
  await pressControl(/^(Build|Edit) letter$/);
  return services;
};

const typeLetter = async (body: string) => {
  await pressControl('Edit');
  await fillField('Letter text', body);
};

const readStoredRows = ({ database }: TestServices) => readDataset(database);

describe('preview', () => {
  it('shows the generated letter while the appeal stays a draft', async () => {
    const services = await openLetter();

    expect(screen.getByText(OPENING)).toBeVisible();
    expect(await readStoredRows(services)).toMatchObject({
      appeals: [{ status: 'draft' }],
      letterVersions: [],
    });
  });

  it('shows the legal notice, with the printing note on Android only', async () => {
    await openLetter();

    expect(screen.getByText(/not legal advice/)).toBeVisible();
    expect(screen.queryAllByText(/To print, open the PDF/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('lists missing answers instead of a letter', async () => {
    await openLetter({ appeals: [buildAnsweredAppeal({ priorTreatments: '' })] });

    expect(screen.getByText(/filled in:\s+Prior treatments$/)).toBeVisible();
  });

  it('builds no letter from prefilled answers that the wizard has not shown', async () => {
    await openLetter({
      wizardDrafts: [{ id: 'wizard-1', appealId, questionId: 'numbers', fieldValues: {} }],
    });

    expect(screen.getByText(/^A few questions are left/)).toBeVisible();
  });

  it('opens the wizard from the list of missing answers', async () => {
    await openLetter({ appeals: [buildAnsweredAppeal({ priorTreatments: '' })] });

    await pressControl('Finish my answers');

    expect(screen.getByRole('button', { name: 'Generate letter' })).toBeVisible();
  });

  it('loads the letter on retry after a failed query', async () => {
    const services = await renderApp({
      dataset: { appeals: [readyAppeal], letterVersions: [buildScenarioLetter(appeal)] },
    });
    await openAppealDetail();
    jest.spyOn(services.database, 'query').mockRejectedValueOnce(new Error('injected'));
    await pressControl('Edit letter');

    await pressControl('Try again');

    expect(screen.getByText(OPENING)).toBeVisible();
  });

  it('lists a checked enclosure in the letter', async () => {
    await openLetter();
    await pressControl(/^Papers to send/);

    await pressControl('Pharmacy fill history', 'checkbox');
    await pressControl('Done');

    expect(screen.getByText('Enclosures:\n- Pharmacy fill history')).toBeVisible();
  });
});

describe('editing', () => {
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

    expect((await readStoredRows(services)).letterDrafts).toMatchObject([{ body: 'My own words' }]);
  });

  it('keeps unsaved edits after a relaunch', async () => {
    const services = await openLetter();
    await typeLetter('My own words');
    await advanceTime(500);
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
    await advanceTime(500);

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

    expect((await readStoredRows(services)).letterDrafts).toMatchObject([{ body: 'My own words' }]);
  });

  it('refuses to save more than 50,000 characters', async () => {
    const services = await openLetter();
    await typeLetter('a'.repeat(50_001));

    await pressControl('Save version');

    expect(screen.getByText('Keep this to 50,000 characters. It is 1 over.')).toBeVisible();
    expect((await readStoredRows(services)).letterVersions).toEqual([]);
  });
});

describe('saving and exporting', () => {
  // https://github.com/fighthealthinsurance/fighthealthinsurance/pull/1020
  it('includes an unsaved edit in the PDF and in the version', async () => {
    const services = await openLetter();
    await pressControl('Edit');
    const { value } = screen.getByLabelText('Letter text').props;
    await fillField('Letter text', `${value}\n\nPlease call after 3 pm.`);

    await pressControl('Export PDF');

    expect(services.shareSheet.sharedFiles[0].content).toContain('Please call after 3 pm.');
    expect((await readStoredRows(services)).letterVersions[0].body).toContain(
      'Please call after 3 pm.',
    );
  });

  // https://github.com/react-native-share/react-native-share/issues/1664
  it('keeps version 1 and shows no error when the share sheet is cancelled', async () => {
    const services = await openLetter();
    jest.spyOn(services.shareSheet, 'shareFile').mockResolvedValue(false);

    await pressControl('Export PDF');

    expect(screen.queryByText(/could not/)).toBeNull();
    expect(await readStoredRows(services)).toMatchObject({
      appeals: [{ status: 'ready' }],
      letterVersions: [{ version: 1 }],
    });
  });

  it('records one version when Save and Export are tapped together', async () => {
    const services = await openLetter();

    fireEvent.press(screen.getByRole('button', { name: 'Save version' }));
    await pressControl('Export PDF');

    expect((await readStoredRows(services)).letterVersions).toHaveLength(1);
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
});

describe('regenerating', () => {
  it('keeps the edits when the user declines', async () => {
    await openLetter();
    await typeLetter('My own words');
    await pressControl('Done');

    await chooseMenuAction(/^Regenerate/);
    await pressControl('Keep edits');

    expect(screen.getByText('My own words')).toBeVisible();
  });

  it('replaces the edits of a saved version after confirmation', async () => {
    await renderApp({
      dataset: { appeals: [readyAppeal], letterVersions: [buildLetterVersion({ appealId })] },
    });
    await openAppealDetail();

    await chooseMenuAction(/^Regenerate/);
    await pressControl('Replace');

    expect(screen.getByText(OPENING)).toBeVisible();
  });
});

describe('stored versions', () => {
  it('exports an earlier version as it was saved', async () => {
    const services = await openLetter({
      appeals: [readyAppeal],
      letterVersions: [
        buildLetterVersion({ appealId, body: 'First text' }),
        buildScenarioLetter(appeal, 2),
      ],
    });
    await chooseMenuAction(/^Version 1/);

    await pressControl('Export PDF');

    expect(services.shareSheet.sharedFiles[0].content).toContain('First text');
  });
});
