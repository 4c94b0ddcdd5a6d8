import { createWizardStore } from '../../../test/support/createWizardStore';
import { generateLetter } from '../letters/template/generateLetter';
import { savePlan } from '../plans/planThunks';
import { getAskedQuestionIds } from './questions';
import { closeDraft } from './questionThunks';

describe('the deadline question', () => {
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
