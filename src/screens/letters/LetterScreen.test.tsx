import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAnsweredAppeal } from '../../../test/support/buildAnsweredAppeal';
import {
  draftAppeal,
  OPENING_PATTERN,
  openAppealDetail,
  openLetter,
  readyDataset,
} from '../../../test/support/letterFlows';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { readDataset } from '../../features/database/readDatabase';

it('shows the generated letter while the appeal stays a draft', async () => {
  const services = await openLetter();

  expect(screen.getByText(OPENING_PATTERN)).toBeVisible();
  expect(await readDataset(services.database)).toMatchObject({
    appeals: [{ status: 'draft' }],
    letterVersions: [],
  });
});

it('shows the legal notice', async () => {
  await openLetter();

  expect(screen.getByText(/not legal advice/)).toBeVisible();
});

it('shows the printing note on Android only', async () => {
  await openLetter();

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
    wizardDrafts: [
      { id: 'wizard-1', appealId: draftAppeal.id, questionId: 'numbers', fieldValues: {} },
    ],
  });

  expect(screen.getByText(/^A few questions are left/)).toBeVisible();
});

it('opens the wizard from the list of missing answers', async () => {
  await openLetter({ appeals: [buildAnsweredAppeal({ priorTreatments: '' })] });

  await pressControl('Finish my answers');

  expect(screen.getByRole('button', { name: 'Generate letter' })).toBeVisible();
});

it('loads the letter on retry after a failed query', async () => {
  const services = await renderApp({ dataset: readyDataset });
  await openAppealDetail();
  jest.spyOn(services.database, 'query').mockRejectedValueOnce(new Error('injected'));
  await pressControl('Edit letter');

  await pressControl('Try again');

  expect(screen.getByText(OPENING_PATTERN)).toBeVisible();
});

it('lists a checked enclosure in the letter', async () => {
  await openLetter();
  await pressControl(/^Papers to send/);

  await pressControl('Pharmacy fill history', 'checkbox');
  await pressControl('Done');

  expect(screen.getByText('Enclosures:\n- Pharmacy fill history')).toBeVisible();
});
