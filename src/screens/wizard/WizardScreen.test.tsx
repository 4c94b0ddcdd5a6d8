import { fireEvent, screen } from '@testing-library/react-native';
import { buildAppeal } from '../../../dev/scenarios/buildRows';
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
import { answerWizard, openWizard } from '../../../test/support/wizardFlows';
import { AUTOSAVE_DELAY_MS } from '../../features/wizard/createDraftWriter';
import { readRecords } from '../../features/database/readDatabase';

const relaunchWizard = async (services: TestServices) => {
  screen.unmount();
  await launchApp(services);
  await pressControl('New appeal');
};

const getHeading = (name: string) => screen.getByRole('heading', { name });

describe('questions', () => {
  it('shows an inline error for a blank drug name', async () => {
    await openWizard();

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the name of the drug.');
  });

  it('requires a plan type, which is not preselected', async () => {
    await openWizard();
    await answerWizard({}, { until: 'plan' });
    await fillField('Insurer', 'Harbor Health');

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose how you get this plan.');
  });

  it('shows a computed deadline in the past with a warning', async () => {
    await openWizard();

    await answerWizard({ denialDate: '2025-01-10' }, { until: 'deadline' });

    expect(screen.getByText('July 9, 2025')).toBeOnTheScreen();
    expect(screen.getByText('This date has already passed')).toBeOnTheScreen();
  });

  it('creates one appeal and advances one question for a double tap on Continue', async () => {
    const { database } = await openWizard();
    await answerWizard({}, { until: 'deadline' });
    const continueButton = screen.getByRole('button', { name: 'Continue' });

    fireEvent.press(continueButton);
    fireEvent.press(continueButton);
    await advanceTime();
    await pressControl('Back');

    expect((await readRecords(database)).appeals).toHaveLength(1);
    expect(getHeading('How long do you have to appeal?')).toBeOnTheScreen();
  });

  it('keeps the question and its text when the write fails', async () => {
    const { database } = await openWizard();
    await fillField('Drug name', 'Wegovy');
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk I/O error'));

    await pressControl('Continue');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Drug name')).toHaveDisplayValue('Wegovy');
  });

  it('offers a follow-up to someone without a written denial', async () => {
    await openWizard();
    await answerWizard({}, { until: 'notice' });

    await pressControl('Add a follow-up instead');

    expect(screen.getByDisplayValue(/request a new authorization/)).toBeOnTheScreen();
  });
});

describe('autosave', () => {
  it('stores typed text after the autosave delay', async () => {
    const { database } = await openWizard();
    await fillField('Drug name', 'Weg');
    expect((await readRecords(database)).wizardDrafts).toEqual([]);

    await advanceTime(AUTOSAVE_DELAY_MS);

    const [draft] = (await readRecords(database)).wizardDrafts;
    expect(draft.fieldValues).toEqual({ drugName: 'Weg' });
  });

  it('stores typed text at once when the app goes to the background', async () => {
    const { database } = await openWizard();
    await fillField('Drug name', 'Weg');

    await changeAppState('background');

    const [draft] = (await readRecords(database)).wizardDrafts;
    expect(draft.fieldValues).toEqual({ drugName: 'Weg' });
  });

  it('resumes at the same question with its invalid text after a relaunch', async () => {
    const services = await openWizard();
    await answerWizard({}, { until: 'notice' });
    await fillField('Denial date', '12/1');

    await relaunchWizard(services);

    expect(screen.getByLabelText('Denial date')).toHaveDisplayValue('12/1');
  });

  it('goes back one question at a time after resuming', async () => {
    const services = await openWizard();
    await answerWizard({}, { until: 'notice' });
    await relaunchWizard(services);

    await pressControl('Back');
    await pressControl('Back');

    expect(screen.getByLabelText('Insurer')).toHaveDisplayValue('Harbor Health');
  });

  it('clears the draft on Start over', async () => {
    const { database } = await openWizard();
    await fillField('Drug name', 'Weg');
    await pressControl('Save and close');
    await pressControl('New appeal');

    await pressControl('Start over');
    fireEvent.press(screen.getAllByRole('button', { name: 'Start over' }).at(-1)!);
    await advanceTime();

    expect(screen.getByLabelText('Drug name')).toHaveDisplayValue('');
    expect((await readRecords(database)).wizardDrafts).toEqual([]);
  });
});

describe('review', () => {
  it('blocks Generate and links to each missing answer', async () => {
    await openWizard();
    await answerWizard({ memberId: '', priorTreatments: '  ' });

    await pressControl('Generate letter');

    expect(screen.getAllByRole('link')).toHaveLength(2);
    expect(screen.getByRole('link', { name: 'Member ID' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Prior treatments' })).toBeOnTheScreen();
  });

  it('returns to the review after an edit', async () => {
    await openWizard();
    await answerWizard({ priorTreatments: '' });
    await pressControl(/^Edit Prior treatments/);

    await pressControl('I haven’t tried any', 'checkbox');
    await pressControl('Done');

    const name = 'Edit Prior treatments: I haven’t tried any';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('stores an edit that the user leaves by going back', async () => {
    const { database } = await openWizard();
    await answerWizard();
    await pressControl(/^Edit Diagnosis/);

    await fillField('Diagnosis', 'Type 2 diabetes');
    await pressControl('Back');

    expect((await readRecords(database)).appeals[0].answers.diagnosis).toBe('Type 2 diabetes');
  });

  it('asks for the window again after the level changes', async () => {
    await openWizard();
    await answerWizard();
    await pressControl(/^Edit Kind of appeal/);

    await pressControl(/^Second appeal/, 'radio');
    await pressControl('Done');

    expect(screen.getByLabelText('Days to appeal')).toHaveDisplayValue('');
  });

  it('opens the letter above the appeal, without the wizard', async () => {
    await openWizard();
    await answerWizard();

    await pressControl('Generate letter');
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
    await pressControl('Back');

    expect(getHeading('Timeline')).toBeOnTheScreen();
  });
});

describe('editing an appeal whose prescription and plan were deleted', () => {
  const editMemberId = async () => {
    const { database } = await renderApp({ dataset: { appeals: [buildAppeal()] } });
    await pressControl('Appeals', 'tab');
    await pressControl(/Zepbound/);
    await chooseMenuAction('Edit your answers');
    await pressControl(/^Edit Member details/);
    await fillField('Member ID', 'NEW-1');
    await pressControl('Done');
    await pressControl('Save and close');
    return readRecords(database);
  };

  it('stores the answer in planSnapshot', async () => {
    const { appeals } = await editMemberId();

    expect(appeals[0].planSnapshot.memberId).toBe('NEW-1');
  });

  it('leaves no wizard draft after closing', async () => {
    const { wizardDrafts } = await editMemberId();

    expect(wizardDrafts).toEqual([]);
  });
});
