import {
  buildDataset,
  buildPayment,
  buildPlan,
  buildPrescription,
} from '../../../dev/scenarios/buildRows';
import { createTestServices } from '../../../test/support/createTestServices';
import type { Change } from './change';
import { readDataset } from './readDatabase';
import { buildChangeStatements, buildDatasetStatements } from './statements';

const prescription = buildPrescription();
const payments = Array.from({ length: 2100 }, () =>
  buildPayment({ prescriptionId: prescription.id }),
);
const dataset = buildDataset({ prescriptions: [prescription], payments });
const ids = payments.map(({ id }) => id);
const update: Change = {
  type: 'update',
  table: 'payments',
  ids,
  fields: { amountCents: 1, note: 'a' },
};
const deletion: Change = { type: 'delete', table: 'payments', ids };

it.each([
  ['inserts', buildDatasetStatements(dataset)],
  ['updates', buildChangeStatements(update)],
  ['deletes', buildChangeStatements(deletion)],
])('binds at most 999 parameters per statement in %s of 2,100 rows', (_name, statements) => {
  expect(
    Math.max(...statements.map(({ parameters = [] }) => parameters.length)),
  ).toBeLessThanOrEqual(999);
});

it.each([
  ['an update', update, payments.map(payment => ({ ...payment, amountCents: 1, note: 'a' }))],
  ['a deletion', deletion, []],
])('applies %s to the rows of every chunk', async (_name, change, expectedPayments) => {
  const { database } = await createTestServices({ dataset });
  await database.executeBatch(buildChangeStatements(change));
  expect((await readDataset(database)).payments).toEqual(expectedPayments);
});

it('returns no statement for an empty id list', () => {
  expect(buildChangeStatements({ type: 'delete', table: 'payments', ids: [] })).toEqual([]);
});

it('keeps stored text out of the SQL', () => {
  const [statement] = buildChangeStatements({
    type: 'insert',
    table: 'plans',
    row: buildPlan({ insurer: "O'Hare" }),
  });
  expect(statement?.sql).not.toContain('Hare');
});
