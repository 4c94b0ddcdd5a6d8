import { screen } from '@testing-library/react-native';
import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { buildScenarioLetter } from '../../../dev/scenarios/buildScenarioLetter';
import { chooseMenuAction, pressControl, renderApp } from '../../../test/support/renderApp';

const WARNING = 'This letter is older than your answers';
const UPDATED_TEXT = /Reference number: PA-NEW/;

const openAppealDetail = async () => {
  const appeal = buildAppeal({ status: 'ready' });
  await renderApp({
    dataset: {
      appeals: [{ ...appeal, referenceNo: 'PA-NEW' }],
      letterVersions: [buildScenarioLetter(appeal)],
    },
  });
  await pressControl(/Step therapy/);
};

const openStoredVersion = async () => {
  await openAppealDetail();
  await pressControl('Edit letter');
  await chooseMenuAction(/^Version 1/);
};

it('makes the update the next step on appeal detail', async () => {
  await openAppealDetail();

  await pressControl('Update letter');

  expect(screen.getByText(UPDATED_TEXT)).toBeVisible();
});

it('updates without asking when the letter has no edits', async () => {
  await openAppealDetail();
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
