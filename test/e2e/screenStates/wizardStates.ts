import type { QuestionId } from '../../../src/features/wizard/questions';
import type { WizardInput } from '../../support/createWizardDriver';
import { answerWizard } from '../answerWizard';
import { chooseMenuAction, openAppeal } from '../appealSteps';
import type { ScreenState } from './screenState';
import { chainSteps, failWrites, fill, press, type Step } from './steps';

const answerUntil =
  (until?: QuestionId, input?: WizardInput): Step =>
  page =>
    answerWizard(page, input, { until });

const createState = (name: string, scenario: string, ...steps: Step[]): ScreenState => ({
  name: `wizard-${name}`,
  parameters: { scenario },
  navigate: chainSteps(steps),
});

const createFreshState = (name: string, ...steps: Step[]) =>
  createState(name, 'empty', press('I understand'), press('I got a denial'), ...steps);

const openWizard = press('New appeal');
const openAnswers = (statusLabel: string): Step[] => [
  page => openAppeal(page, statusLabel),
  page => chooseMenuAction(page, 'Edit your answers'),
];
const reopenWizard = [press('Save and close'), press('Dismiss'), openWizard];

export const wizardStates: ScreenState[] = [
  createFreshState('drug-empty'),
  createFreshState('drug-strengths', fill('Drug name', 'Zepbound')),
  createFreshState('drug-failed', fill('Drug name', 'Zepbound'), failWrites, press('Continue')),
  createState('drug-typical', 'sample', openWizard),
  createState('drug-crowded', 'large', openWizard, press(/^Drug, /)),
  createState('drug-extreme', 'extreme', openWizard),
  createFreshState('plan-invalid', answerUntil('plan'), press('Continue')),
  createFreshState('plan-types', answerUntil('plan'), press(/^How you get this plan/)),
  createState(
    'plan-typical',
    'sample',
    openWizard,
    answerUntil('plan', { storedPrescription: 'Zepbound' }),
  ),
  createFreshState('member', answerUntil('member')),
  createFreshState('notice', answerUntil('notice')),
  createFreshState('outside-office', answerUntil('outsideOffice', { level: 'external_review' })),
  createFreshState('level', answerUntil('level')),
  createFreshState('reason', answerUntil('reason'), press(/^Try another drug first/, 'radio')),
  createFreshState('reason-invalid', answerUntil('reason'), press('Continue')),
  createFreshState('reason-text', answerUntil('reasonText')),
  createFreshState('deadline', answerUntil('deadline')),
  createFreshState('deadline-passed', answerUntil('deadline', { denialDate: '1/10/2025' })),
  createFreshState(
    'deadline-printed-invalid',
    answerUntil('deadline', { level: 'second_appeal' }),
    press('Exact date', 'tab'),
    fill('Deadline on the notice', '11/1/2026'),
    press('Continue'),
  ),
  createFreshState(
    'deadline-medicaid',
    answerUntil('deadline', { planType: 'medicaid_managed_care', denialDate: '1/4/2027' }),
    press('Add a follow-up for that date', 'switch'),
  ),
  createFreshState('diagnosis', answerUntil('diagnosis')),
  createFreshState('prior-treatments', answerUntil('priorTreatments')),
  createFreshState('prescriber', answerUntil('prescriber')),
  createFreshState('follow-on', answerUntil('firstFollowOn')),
  createFreshState('second-follow-on', answerUntil('secondFollowOn')),
  createFreshState('numbers', answerUntil('numbers')),
  createFreshState('urgency', answerUntil('urgency')),
  createFreshState(
    'patient-caregiver',
    answerUntil('patient'),
    press(/^I’m writing for someone else/, 'switch'),
  ),
  createFreshState('contact', answerUntil('contact')),
  createFreshState('resumed', answerUntil('notice'), ...reopenWizard),
  createFreshState('start-over-dialog', answerUntil('plan'), ...reopenWizard, press('Start over')),
  createFreshState('review', answerUntil()),
  createFreshState(
    'review-missing',
    answerUntil(undefined, { memberId: '', priorTreatments: '' }),
    press('Generate letter'),
  ),
  createState('answers-sent', 'sample', ...openAnswers('Under review')),
  createState('answers-end', 'sample', ...openAnswers('Ready to send'), page =>
    page
      .getByRole('heading', { name: 'With your letter' })
      .evaluate(heading => heading.scrollIntoView()),
  ),
  createState('answers-extreme', 'extreme', ...openAnswers('Ready to send')),
  createState('answers-edit', 'sample', ...openAnswers('Ready to send'), press(/^Edit Diagnosis/)),
];
