import { generateTestLetter } from '../../../../test/support/generateTestLetter';
import { DENIAL_REASONS } from '../../appeals/appeal';

const representative = { name: 'Ana Torres', relationship: 'daughter' };

describe('a caregiver', () => {
  it.each(DENIAL_REASONS)('never writes as the patient for %s', denialReason => {
    expect(
      generateTestLetter({ representative }, { denialReason, level: 'second_appeal' }),
    ).not.toMatch(/\bmy\b|I have|for me\b/i);
  });

  it('names the patient in the opening', () => {
    expect(generateTestLetter({ representative, patientName: 'Sam Lee Jr.' })).toContain(
      'I am writing on behalf of Sam Lee Jr. I am asking',
    );
  });

  it('signs with their own name and relationship', () => {
    expect(generateTestLetter({ representative })).toContain(
      '_\nAna Torres, for Maya Torres\nRelationship to the patient: Daughter\n',
    );
  });
});
