import { screen } from '@testing-library/react-native';
import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { pressControl, renderApp } from '../../../test/support/renderApp';

const openLetter = async () => {
  await renderApp({ dataset: { appeals: [buildAppeal()] } });
  await pressControl(/Step therapy/);
  await pressControl('Build letter');
};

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
