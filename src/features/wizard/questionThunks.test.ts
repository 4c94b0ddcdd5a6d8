import { buildAppeal, buildPlan, buildPrescription } from '../../../dev/scenarios/buildRows';
import { createWizardStore } from '../../../test/support/createWizardStore';
import { buildDenialWindowUpdate } from '../appeals/appealChanges';
import { generateLetter } from '../letters/template/generateLetter';
import { savePlan } from '../plans/planThunks';
import { commitChanges } from '../store/commitChanges';
import { saveDraft } from './draftThunks';
import { getAskedQuestionIds } from './questions';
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

describe('deadline', () => {
  it.each([
    ['employer', 'first_appeal', '2025-01-10', '2025-07-09'],
    ['medicare_part_d', 'first_appeal', '2026-12-01', '2027-02-04'],
    ['medicaid_managed_care', 'first_appeal', '2027-01-04', '2027-03-05'],
    ['tricare', 'first_appeal', '2026-12-02', '2027-03-02'],
    ['employer', 'external_review', '2026-10-30', '2027-02-28'],
  ] as const)(
    'defaults for %s at %s with denialDate %s to %s',
    async (planType, level, denialDate, deadline) => {
      const { createAppeal, readAppeal } = await createWizardStore();

      await createAppeal({ planType, level, denialDate });

      expect(await readAppeal()).toMatchObject({ status: 'draft', level, deadline });
    },
  );

  it.each([
    ['employer', 'second_appeal'],
    ['medicaid_fee_for_service', 'first_appeal'],
  ] as const)('prefills no window for %s at %s', async (planType, level) => {
    const { answerDenial, getContext } = await createWizardStore();

    await answerDenial({ planType, level });

    expect(getContext().values.windowDays).toBe('');
  });

  it('starts fee-for-service Medicaid at first_appeal without asking', async () => {
    const { createAppeal, readAppeal, getContext } = await createWizardStore();

    await createAppeal({
      planType: 'medicaid_fee_for_service',
      denialDate: '12/10/2026',
      windowDays: '45',
    });

    expect(getAskedQuestionIds(getContext())).not.toContain('level');
    expect(await readAppeal()).toMatchObject({ level: 'first_appeal', deadline: '2027-01-24' });
  });

  it('addresses the plan after fee-for-service Medicaid is corrected to managed care', async () => {
    const { store, createAppeal, readAppeal, getContext } = await createWizardStore();
    await createAppeal({ planType: 'medicaid_fee_for_service', windowDays: '45' });

    await store.dispatch(savePlan({ ...getContext().plan, planType: 'medicaid_managed_care' }));

    expect(generateLetter(await readAppeal(), '2027-01-10')).toContain('Dear Appeals Reviewer');
  });

  it('derives the window from the deadline printed on the notice', async () => {
    const { createAppeal, readAppeal } = await createWizardStore();

    await createAppeal({
      denialDate: '12/18/2026',
      deadlineSource: 'printed',
      printedDeadline: 'Feb 16, 2027',
    });

    expect(await readAppeal()).toMatchObject({ appealWindowDays: 60, deadline: '2027-02-16' });
  });

  it('updates the one appeal when it is confirmed again', async () => {
    const { createAppeal, answerQuestion, readStoredRecords } = await createWizardStore();
    await createAppeal();

    await answerQuestion('deadline', { windowDays: '30' });

    expect((await readStoredRecords()).appeals).toMatchObject([{ deadline: '2026-12-31' }]);
  });

  it('moves a suggested window when the plan type is corrected', async () => {
    const { store, draft, createAppeal, answerQuestion, readAppeal } = await createWizardStore();
    await createAppeal();

    await answerQuestion('plan', { planType: 'medicare_part_d' });
    await store.dispatch(closeDraft(draft));

    expect((await readAppeal()).appealWindowDays).toBe(65);
  });

  it('restores the shorter window when a plan type correction is reverted', async () => {
    const { createAppeal, answerQuestion, getContext } = await createWizardStore();
    await createAppeal({ planType: 'medicare_part_d' });

    await answerQuestion('plan', { planType: 'employer' });
    await answerQuestion('plan', { planType: 'medicare_part_d' });

    expect(getContext().values.windowDays).toBe('65');
  });

  it('keeps a window that the user typed when the plan type is corrected', async () => {
    const { createAppeal, answerQuestion, getContext } = await createWizardStore();
    await createAppeal({ windowDays: '45' });

    await answerQuestion('plan', { planType: 'medicare_part_d' });

    expect(getContext().values.windowDays).toBe('45');
  });

  it('adds one continued-benefits follow-up, 10 days after a Medicaid notice', async () => {
    const { createAppeal, answerQuestion, readStoredRecords } = await createWizardStore();
    await createAppeal({
      planType: 'medicaid_managed_care',
      denialDate: '1/4/2027',
      hasBenefitsFollowUp: true,
    });

    await answerQuestion('deadline');

    const { appeals, followUps } = await readStoredRecords();
    expect(followUps).toMatchObject([{ appealId: appeals[0].id, dueDate: '2027-01-14' }]);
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
