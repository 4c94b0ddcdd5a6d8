import { screen } from '@testing-library/react-native';
import { buildAppeal, type DatasetOverrides } from '../../../dev/scenarios/buildRows';
import { pressControl, renderApp } from '../../../test/support/renderApp';

const openAppealsTab = async (dataset: DatasetOverrides) => {
  await renderApp({ dataset });
  await pressControl('Appeals', 'tab');
};

it('lists only the appeals in the selected status', async () => {
  await openAppealsTab({
    appeals: [buildAppeal(), buildAppeal({ drugNameSnapshot: 'Wegovy', status: 'approved' })],
  });
  await pressControl('Approved', 'radio');
  expect(screen.getByText('Wegovy')).toBeOnTheScreen();
  expect(screen.queryByText('Zepbound')).toBeNull();
});

it('labels an unsent appeal after its deadline', async () => {
  await openAppealsTab({ appeals: [buildAppeal({ denialDate: '2025-01-10' })] });
  expect(screen.getByText('Deadline passed')).toBeOnTheScreen();
});

it('offers to resume a wizard draft that has no appeal', async () => {
  await openAppealsTab({
    wizardDrafts: [{ id: 'wizard-1', appealId: null, questionId: 'notice', fieldValues: {} }],
  });
  expect(screen.getByRole('button', { name: 'Continue where you left off' })).toBeOnTheScreen();
});
