import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { buildAnsweredAppeal } from '../../../test/support/buildAnsweredAppeal';
import { type Answers, EMPTY_ANSWERS } from '../appeals/answers';
import { findMissingAnswers } from './missingAnswers';

it('lists every required answer in wizard order', () => {
  const appeal = buildAppeal({
    denialReason: 'other',
    answers: EMPTY_ANSWERS,
    planSnapshot: { ...buildAppeal().planSnapshot, memberId: '' },
  });

  expect(findMissingAnswers(appeal)).toEqual([
    'memberId',
    'denialReasonText',
    'diagnosis',
    'priorTreatments',
    'prescriberSupport',
    'patientName',
    'contact',
  ]);
});

it.each<[Partial<Answers>, string[]]>([
  [{ priorTreatments: ' \n' }, ['priorTreatments']],
  [{ priorTreatments: '', hasNoPriorTreatments: true }, []],
  [{ prescriberSupport: false }, []],
  [{ phone: '', email: 'maya@example.com' }, []],
  [{ representative: { name: '', relationship: 'Son' } }, ['representativeName']],
])('for answers %j returns %j', (answers, expectedAnswers) => {
  expect(findMissingAnswers(buildAnsweredAppeal(answers))).toEqual(expectedAnswers);
});
