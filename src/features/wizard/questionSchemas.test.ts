import * as v from 'valibot';
import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { createWizardStore } from '../../../test/support/createWizardStore';
import type { QuestionId } from './questions';
import { createQuestionSchema } from './questionSchemas';
import type { WizardContext } from './wizardContext';
import type { WizardValues } from './wizardValues';

const getMessages = (
  context: WizardContext,
  questionId: QuestionId,
  edits: Partial<WizardValues>,
) => {
  const values = { ...context.values, ...edits };
  const { issues = [] } = v.safeParse(
    createQuestionSchema(questionId, { ...context, values }),
    values,
  );
  return issues.map(({ message }) => message);
};

it.each<[QuestionId, Partial<WizardValues>, RegExp]>([
  ['notice', { denialDate: '2025-02-29' }, /not on the calendar/],
  ['notice', { denialDate: '2025-02-30' }, /not on the calendar/],
  ['notice', { denialDate: '1/11/2027' }, /cannot be in the future/],
  ['deadline', { windowDays: '0' }, /from 1 to 365/],
  ['deadline', { windowDays: '366' }, /from 1 to 365/],
  ['deadline', { deadlineSource: 'printed', printedDeadline: '12/1/2026' }, /must come after/],
  ['deadline', { deadlineSource: 'printed', printedDeadline: '12/2/2027' }, /at most 365 days/],
  ['patient', { birthDate: '3/4/58' }, /four digits/],
  ['contact', { email: 'maya@example' }, /email address/],
  ['contact', { phone: '1'.repeat(201) }, /200 characters/],
])('rejects %s with %j', async (questionId, edits, expectedMessage) => {
  const { answerDenial, getContext } = await createWizardStore();
  await answerDenial();

  expect(getMessages(getContext(), questionId, edits)).toEqual([
    expect.stringMatching(expectedMessage),
  ]);
});

it('rejects a denial date after the appeal was sent', async () => {
  const appeal = buildAppeal({
    status: 'submitted',
    submittedAt: '2026-12-05',
    submitMethod: 'fax',
  });
  const { getContext } = await createWizardStore({
    dataset: { appeals: [appeal] },
    appealId: appeal.id,
  });

  expect(getMessages(getContext(), 'notice', { denialDate: '12/6/2026' })).toEqual([
    'This can’t be after you sent the appeal on Dec 5, 2026.',
  ]);
});

it('ignores the text of a hidden field', async () => {
  const { answerDenial, getContext } = await createWizardStore();
  await answerDenial();

  expect(getMessages(getContext(), 'deadline', { printedDeadline: 'soon' })).toEqual([]);
});
