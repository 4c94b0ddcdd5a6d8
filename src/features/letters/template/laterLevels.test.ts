import { buildAppeal } from '../../../../dev/scenarios/buildRows';
import { generateTestLetter } from '../../../../test/support/generateTestLetter';
import type { Appeal } from '../../appeals/appeal';

const { planSnapshot } = buildAppeal();
const escalation: Appeal['escalation'] = {
  priorLevel: 'first_appeal',
  priorDecisionDate: '2026-12-28',
  deadline: '2027-04-28',
  submittedAt: null,
  submitMethod: null,
  confirmationNumber: null,
};

it('gives the dates and confirmation number of a recorded first appeal', () => {
  const letter = generateTestLetter(
    {},
    { level: 'second_appeal', escalation, submittedAt: '2026-12-05', confirmationNumber: 'C-12' },
  );

  expect(letter).toContain(
    'I filed the first appeal on December 5, 2026 (confirmation number C-12). It was denied on December 28, 2026.',
  );
});

it('refers to both earlier appeals after a second denial', () => {
  const letter = generateTestLetter(
    {},
    { level: 'external_review', escalation: { ...escalation, priorLevel: 'second_appeal' } },
  );

  expect(letter).toContain(
    'My first appeal was denied. The second was denied on December 28, 2026.',
  );
});

it('omits the plan’s appeals address from an escalation to an outside reviewer', () => {
  const letter = generateTestLetter(
    {},
    {
      level: 'external_review',
      escalation,
      planSnapshot: { ...planSnapshot, appealsAddress: 'PO Box 4410' },
    },
  );

  expect(letter).not.toContain('PO Box 4410');
});

it('requests a hearing as the first appeal in fee-for-service Medicaid', () => {
  const letter = generateTestLetter(
    {},
    { planSnapshot: { ...planSnapshot, planType: 'medicaid_fee_for_service' } },
  );

  expect(letter).toContain('I am asking for a state fair hearing. Harbor Health denied coverage');
});
