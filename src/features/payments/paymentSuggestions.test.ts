import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildState } from '../../../test/support/buildState';
import {
  createPaymentDraft,
  isDuplicatePayment,
  selectDefaultPrescription,
  selectPharmacies,
  suggestPharmacies,
} from './paymentSuggestions';

const TODAY = '2027-01-10';

describe('selectDefaultPrescription', () => {
  const ended = buildPrescription({ id: 'ended', endDate: '2027-01-05' });

  it('returns the active prescription that was filled last', () => {
    const state = buildState({
      prescriptions: [buildPrescription({ id: 'a' }), buildPrescription({ id: 'b' }), ended],
      payments: [
        buildPayment({ prescriptionId: 'a', fillDate: '2026-12-01' }),
        buildPayment({ prescriptionId: 'b', fillDate: '2026-11-01' }),
        buildPayment({ prescriptionId: 'ended', fillDate: '2027-01-01' }),
      ],
    });
    expect(selectDefaultPrescription(state)?.id).toBe('a');
  });

  it('returns an ended prescription when none is active', () => {
    expect(selectDefaultPrescription(buildState({ prescriptions: [ended] }))).toBe(ended);
  });
});

describe('createPaymentDraft', () => {
  const prescription = buildPrescription({ id: 'a', strength: '7.5 mg', planId: 'current' });
  const repeatedFields = {
    amountCents: 49_900,
    daysSupply: 84,
    pharmacy: 'Corner Drug',
    savingsCardUsed: true,
  };
  const payments = [
    buildPayment({ prescriptionId: 'a', fillDate: '2026-12-01', note: 'Late', ...repeatedFields }),
    buildPayment({ prescriptionId: 'a', fillDate: '2026-01-01' }),
  ];

  it('repeats the latest fill today, without its note', () => {
    expect(createPaymentDraft(prescription, payments, TODAY)).toMatchObject({
      ...repeatedFields,
      fillDate: TODAY,
      note: null,
    });
  });

  it('takes the strength and plan from the prescription', () => {
    expect(createPaymentDraft(prescription, payments, TODAY)).toMatchObject({
      strength: '7.5 mg',
      planId: 'current',
    });
  });

  it.each([
    ['weekly', 28],
    ['daily', 30],
    ['other', 30],
  ] as const)('defaults a first %s fill to %i days', (frequency, daysSupply) => {
    const draft = createPaymentDraft(buildPrescription({ frequency }), [], TODAY);
    expect(draft.daysSupply).toBe(daysSupply);
  });
});

describe('pharmacies', () => {
  it('lists each name once, most recently used first', () => {
    const payments = [
      { fillDate: '2026-01-01', pharmacy: 'corner drug' },
      { fillDate: '2026-02-01', pharmacy: 'Alder' },
      { fillDate: '2026-03-01', pharmacy: 'Corner Drug' },
      { fillDate: '2026-04-01', pharmacy: null },
    ].map(fields => buildPayment({ prescriptionId: 'a', ...fields }));
    expect(selectPharmacies(buildState({ payments }))).toEqual(['Corner Drug', 'Alder']);
  });

  it('narrows suggestions to the typed text', () => {
    expect(suggestPharmacies(['Corner Drug', 'Alder'], 'ald')).toEqual(['Alder']);
  });

  it('offers the alternatives to a complete name', () => {
    expect(suggestPharmacies(['Corner Drug', 'Alder'], 'Alder')).toEqual(['Corner Drug', 'Alder']);
  });
});

describe('isDuplicatePayment', () => {
  const payment = buildPayment({ prescriptionId: 'a' });

  it('is true for the same prescription, date and amount', () => {
    expect(isDuplicatePayment({ ...payment, pharmacy: 'Alder' }, [payment])).toBe(true);
  });

  it.each([{ prescriptionId: 'b' }, { fillDate: '2025-01-02' }, { amountCents: 1 }])(
    'is false with %j',
    fields => {
      expect(isDuplicatePayment({ ...payment, ...fields }, [payment])).toBe(false);
    },
  );

  it('is false for an edit that keeps prescriptionId, fillDate and amountCents', () => {
    expect(isDuplicatePayment({ ...payment, note: 'Late' }, [payment], payment)).toBe(false);
  });
});
