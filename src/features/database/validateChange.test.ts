import { buildPlan } from '../../../dev/scenarios/buildRows';
import type { Change } from './change';
import { validateChange } from './validateChange';

it.each<[string, Change]>([
  ['plans.insurer', { type: 'insert', table: 'plans', row: buildPlan({ insurer: '' }) }],
  [
    'payments.amountCents',
    { type: 'update', table: 'payments', ids: ['a'], fields: { amountCents: 0.5 } },
  ],
  ['settings.reminderLeadDays', { type: 'settings', settings: { reminderLeadDays: [61] } }],
])('names %s, and not its value, when it is invalid', (column, change) => {
  expect(() => validateChange(change)).toThrow(
    new TypeError(`${column} does not match its column schema`),
  );
});
