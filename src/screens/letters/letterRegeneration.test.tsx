import { screen } from '@testing-library/react-native';
import { buildLetterVersion } from '../../../dev/scenarios/buildRows';
import {
  OPENING_PATTERN,
  openAppealDetail,
  openLetter,
  readyAppeal,
  readyDataset,
  typeLetter,
} from '../../../test/support/letterFlows';
import { chooseMenuAction, pressControl, renderApp } from '../../../test/support/renderApp';

describe('the Regenerate action', () => {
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
      dataset: {
        appeals: [readyAppeal],
        letterVersions: [buildLetterVersion({ appealId: readyAppeal.id })],
      },
    });
    await openAppealDetail();

    await chooseMenuAction(/^Regenerate/);
    await pressControl('Replace');

    expect(screen.getByText(OPENING_PATTERN)).toBeVisible();
  });
});

describe('an outdated letter', () => {
  const WARNING = 'This letter is older than your answers';
  const UPDATED_TEXT = /Reference number: PA-NEW/;

  const openOutdatedAppeal = async () => {
    await renderApp({
      dataset: { ...readyDataset, appeals: [{ ...readyAppeal, referenceNo: 'PA-NEW' }] },
    });
    await openAppealDetail();
  };

  const openStoredVersion = async () => {
    await openOutdatedAppeal();
    await pressControl('Edit letter');
    await chooseMenuAction(/^Version 1/);
  };

  it('makes the update the next step on appeal detail', async () => {
    await openOutdatedAppeal();

    await pressControl('Update letter');

    expect(screen.getByText(UPDATED_TEXT)).toBeVisible();
  });

  it('updates without asking when the letter has no edits', async () => {
    await openOutdatedAppeal();
    await pressControl('Edit letter');

    await pressControl('Update letter');

    expect(screen.getByText(UPDATED_TEXT)).toBeVisible();
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('shows the warning on the latest stored version', async () => {
    await openStoredVersion();

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('regenerates the letter from the stored version', async () => {
    await openStoredVersion();

    await pressControl('Update letter');

    expect(screen.getByText(UPDATED_TEXT)).toBeVisible();
  });
});
