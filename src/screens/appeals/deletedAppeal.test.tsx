import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { APPEAL_ID, buildAppealDataset } from '../../../test/support/createAppealStore';
import { advanceTime, pressControl, renderApp } from '../../../test/support/renderApp';
import { deleteAppeal } from '../../features/appeals/appealThunks';

const openAppeal = async () => {
  await renderApp({ dataset: buildAppealDataset({ status: 'ready' }) });
  await pressControl(/Step therapy/);
};

/** Dispatches directly, because the app's own Delete action also closes the appeal's routes. */
const deleteMountedAppeal = async () => {
  const { store } = screen.UNSAFE_getByType(Provider).props;
  await act(() => store.dispatch(deleteAppeal(APPEAL_ID)));
  await advanceTime();
};

it('replaces appeal detail with a notice', async () => {
  await openAppeal();

  await deleteMountedAppeal();

  expect(screen.getByText('This appeal is no longer here')).toBeVisible();
});

it('replaces the letter with a notice', async () => {
  await openAppeal();
  await pressControl('Edit letter');

  await deleteMountedAppeal();

  expect(screen.getByText('This letter is no longer here')).toBeVisible();
});

it('returns to Home from the notice', async () => {
  await openAppeal();
  await deleteMountedAppeal();

  await pressControl('Go back');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
