import type { QuestionId } from '../../../src/features/wizard/questions';
import type { WizardInput } from '../../support/createWizardDriver';
import { chooseMenuAction, openAppeal } from '../appealSteps';
import { answerWizard, startFirstAppeal } from '../wizardSteps';
import type { ScreenState } from './screenState';
import {
  chainSteps,
  clickControl,
  enterText,
  failWrites,
  scrollToHeading,
  type Step,
} from './steps';

const answerUntil =
  (until?: QuestionId, input?: WizardInput): Step =>
  page =>
    answerWizard(page, input, { until });

const defineState = (name: string, scenario: string, ...steps: Step[]): ScreenState => ({
  name: `wizard-${name}`,
  parameters: { scenario },
  navigate: chainSteps(steps),
});

const defineFirstAppealState = (name: string, ...steps: Step[]) =>
  defineState(name, 'empty', startFirstAppeal, ...steps);

const openWizard = clickControl('New appeal');
const openAnswers = (statusLabel: string): Step[] => [
  page => openAppeal(page, statusLabel),
  page => chooseMenuAction(page, 'Edit your answers'),
];
const reopenWizard = [clickControl('Save and close'), clickControl('Dismiss'), openWizard];

export const wizardStates: ScreenState[] = [
  defineFirstAppealState('drug-empty'),
  defineFirstAppealState('drug-strengths', enterText('Drug name', 'Zepbound')),
  defineFirstAppealState(
    'drug-failed',
    enterText('Drug name', 'Zepbound'),
    failWrites,
    clickControl('Continue'),
  ),
  defineState('drug-typical', 'sample', openWizard),
  defineState('drug-crowded', 'large', openWizard, clickControl(/^Drug, /)),
  defineState('drug-extreme', 'extreme', openWizard),
  defineFirstAppealState('plan-invalid', answerUntil('plan'), clickControl('Continue')),
  defineFirstAppealState('plan-types', answerUntil('plan'), clickControl(/^How you get this plan/)),
  defineState(
    'plan-typical',
    'sample',
    openWizard,
    answerUntil('plan', { storedPrescription: 'Zepbound' }),
  ),
  defineFirstAppealState('member', answerUntil('member')),
  defineFirstAppealState('notice', answerUntil('notice')),
  defineFirstAppealState(
    'outside-office',
    answerUntil('outsideOffice', { level: 'external_review' }),
  ),
  defineFirstAppealState('level', answerUntil('level')),
  defineFirstAppealState(
    'reason',
    answerUntil('reason'),
    clickControl(/^Try another drug first/, 'radio'),
  ),
  defineFirstAppealState('reason-invalid', answerUntil('reason'), clickControl('Continue')),
  defineFirstAppealState('reason-text', answerUntil('reasonText')),
  defineFirstAppealState('deadline', answerUntil('deadline')),
  defineFirstAppealState('deadline-passed', answerUntil('deadline', { denialDate: '1/10/2025' })),
  defineFirstAppealState(
    'deadline-printed-invalid',
    answerUntil('deadline', { level: 'second_appeal' }),
    clickControl('Exact date', 'tab'),
    enterText('Deadline on the notice', '11/1/2026'),
    clickControl('Continue'),
  ),
  defineFirstAppealState(
    'deadline-medicaid',
    answerUntil('deadline', { planType: 'medicaid_managed_care', denialDate: '1/4/2027' }),
    clickControl('Add a follow-up for that date', 'switch'),
  ),
  defineFirstAppealState('diagnosis', answerUntil('diagnosis')),
  defineFirstAppealState('prior-treatments', answerUntil('priorTreatments')),
  defineFirstAppealState('prescriber', answerUntil('prescriber')),
  defineFirstAppealState('follow-on', answerUntil('firstFollowOn')),
  defineFirstAppealState('second-follow-on', answerUntil('secondFollowOn')),
  defineFirstAppealState('numbers', answerUntil('numbers')),
  defineFirstAppealState('urgency', answerUntil('urgency')),
  defineFirstAppealState(
    'patient-caregiver',
    answerUntil('patient'),
    clickControl(/^I’m writing for someone else/, 'switch'),
  ),
  defineFirstAppealState('contact', answerUntil('contact')),
  defineFirstAppealState('resumed', answerUntil('notice'), ...reopenWizard),
  defineFirstAppealState(
    'start-over-dialog',
    answerUntil('plan'),
    ...reopenWizard,
    clickControl('Start over'),
  ),
  defineFirstAppealState('review', answerUntil()),
  defineFirstAppealState(
    'review-missing',
    answerUntil(undefined, { memberId: '', priorTreatments: '' }),
    clickControl('Generate letter'),
  ),
  defineState('answers-sent', 'sample', ...openAnswers('Under review')),
  defineState(
    'answers-end',
    'sample',
    ...openAnswers('Ready to send'),
    scrollToHeading('With your letter'),
  ),
  defineState('answers-extreme', 'extreme', ...openAnswers('Ready to send')),
  defineState(
    'answers-edit',
    'sample',
    ...openAnswers('Ready to send'),
    clickControl(/^Edit Diagnosis/),
  ),
];
