import * as v from 'valibot';
import { buildPlan } from '../../../dev/scenarios/buildRows';
import { buildPlanFormValues, createPlanFormSchema } from './planForm';

const today = '2027-01-10';
const requiredValues = { insurer: 'Harbor Health', planType: 'employer' };

const parseForm = (overrides: object, locale = 'en-US') =>
  v.safeParse(createPlanFormSchema(locale), {
    ...buildPlanFormValues(undefined, { today, locale }),
    ...overrides,
  });

it('requires only insurer and planType', () => {
  expect(v.flatten(parseForm({}).issues).nested).toEqual({
    insurer: ['Enter the name of your insurer.'],
    planType: ['Choose how you get this plan.'],
  });
});

it('parses the de-DE deductible "500,50" as 50050 cents', () => {
  const { output } = parseForm({ ...requiredValues, deductibleCents: '500,50' }, 'de-DE');
  expect(output).toMatchObject({ deductibleCents: 50_050 });
});

it('distinguishes a zero amount from a blank one', () => {
  const { output } = parseForm({ ...requiredValues, deductibleCents: '0', oopMaxCents: ' ' });
  expect(output).toMatchObject({ deductibleCents: 0, oopMaxCents: null });
});

it.each(['en-US', 'de-DE'])('yields every stored column for an unedited %s form', locale => {
  const plan = buildPlan({
    planName: 'Choice PPO',
    groupNumber: '77120',
    phone: '800-555-0134',
    appealsAddress: 'PO Box 4410\nPortland, OR 97208',
    appealsFax: '800-555-0178',
    formularyTier: 'Tier 3',
    deductibleCents: 150_005,
    oopMaxCents: 0,
    planYearStart: '2026-07-01',
    notes: 'Mail order only.',
  });
  const { id, createdAt, ...fields } = plan;
  expect(parseForm(buildPlanFormValues(plan, { today, locale }), locale).output).toEqual(fields);
});
