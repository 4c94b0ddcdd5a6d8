import { buildAppeal, buildPlan, buildPrescription } from '../../../dev/scenarios/buildRows';
import { createWizardStore } from '../../../test/support/createWizardStore';
import { buildDenialWindowUpdate } from '../appeals/appealChanges';
import { commitChanges } from '../store/commitChanges';
import { saveDraft } from './draftThunks';
import { closeDraft, confirmPendingQuestions } from './questionThunks';

describe('step 1', () => {
  it('updates the prescription and the plan when they are confirmed again', async () => {
    const { answerDenial, readStoredRecords } = await createWizardStore();
    await answerDenial({ drugName: 'Wegvy', insurer: 'Harbr' });

    await answerDenial({ drugName: ' Wegovy ', insurer: 'Harbor Health' });

    const { prescriptions, plans } = await readStoredRecords();
    expect(prescriptions).toMatchObject([{ drugName: 'Wegovy', planId: plans[0].id }]);
    expect(plans).toMatchObject([{ insurer: 'Harbor Health' }]);
  });

  it('preselects the only active prescription and its plan', async () => {
    const plans = [buildPlan(), buildPlan({ memberId: 'B-2' })];
    const prescriptions = [
      buildPrescription({ endDate: '2026-01-01' }),
      buildPrescription({ planId: plans[1].id }),
    ];

    const { getContext } = await createWizardStore({ dataset: { plans, prescriptions } });

    expect(getContext().values).toMatchObject({
      prescriptionId: prescriptions[1].id,
      planId: plans[1].id,
      memberId: 'B-2',
    });
  });

  it('drops a pending member ID when another plan is selected', async () => {
    const plans = [buildPlan(), buildPlan({ memberId: 'B-2' })];
    const { store, draft, getContext } = await createWizardStore({ dataset: { plans } });
    await store.dispatch(saveDraft(draft, { planId: plans[0].id, memberId: 'A-1' }));

    await store.dispatch(saveDraft(draft, { planId: plans[1].id }));

    expect(getContext().values.memberId).toBe('B-2');
  });

  it('writes a later member ID to both the plan and the appeal', async () => {
    const { createAppeal, answerQuestion, readStoredRecords } = await createWizardStore();
    await createAppeal();

    await answerQuestion('member', { memberId: 'M-7' });

    const { plans, appeals } = await readStoredRecords();
    expect([plans[0].memberId, appeals[0].planSnapshot.memberId]).toEqual(['M-7', 'M-7']);
  });

  it('leaves the plan unchanged when the member ID of a closed appeal is edited', async () => {
    const plan = buildPlan({ memberId: 'CURRENT' });
    const appeal = buildAppeal({ planId: plan.id, status: 'withdrawn' });
    const dataset = { plans: [plan], appeals: [appeal] };
    const { answerQuestion, readStoredRecords } = await createWizardStore({
      dataset,
      appealId: appeal.id,
    });

    await answerQuestion('member', { memberId: 'OLD' });

    expect((await readStoredRecords()).plans[0].memberId).toBe('CURRENT');
  });
});

describe('an appeal that declined a change of its records', () => {
  const plan = buildPlan({ insurer: 'NewCo', memberId: 'N-1' });
  const prescription = buildPrescription({ strength: '10 mg' });
  const appeal = buildAppeal({ planId: plan.id, prescriptionId: prescription.id });

  it('leaves every record unchanged when step 1 is confirmed again', async () => {
    const dataset = { plans: [plan], prescriptions: [prescription], appeals: [appeal] };
    const { answerQuestion, readStoredRecords } = await createWizardStore({
      dataset,
      appealId: appeal.id,
    });

    await answerQuestion('prescription');
    await answerQuestion('plan');
    await answerQuestion('member');

    expect(await readStoredRecords()).toMatchObject(dataset);
  });
});

describe('pending values', () => {
  it('stores the valid ones and reports the question with an invalid one', async () => {
    const { store, draft, createAppeal, readAppeal } = await createWizardStore();
    await createAppeal();
    await store.dispatch(saveDraft(draft, { birthDate: '13/45', phone: '202-555-0101' }));

    const invalidQuestionId = await store.dispatch(confirmPendingQuestions(draft));

    expect(invalidQuestionId).toBe('patient');
    expect((await readAppeal()).answers.phone).toBe('202-555-0101');
  });

  it('does not overwrite a window that was edited outside the wizard', async () => {
    const { store, draft, createAppeal, readAppeal } = await createWizardStore();
    await createAppeal();
    const appeal = await readAppeal();
    await store.dispatch(
      commitChanges(() => buildDenialWindowUpdate(appeal, { appealWindowDays: 60 })),
    );

    await store.dispatch(closeDraft(draft));

    expect((await readAppeal()).appealWindowDays).toBe(60);
  });
});
