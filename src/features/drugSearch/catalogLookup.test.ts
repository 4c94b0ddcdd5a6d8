import { getCatalogFrequency } from './catalogLookup';

it.each([
  ['Saxenda', '', 'daily'],
  ['saxenda ', '', 'daily'],
  ['Wegovy', '', 'weekly'],
  ['Wegovy', '0.25 mg', 'weekly'],
  ['Wegovy', '2.4 mg', 'weekly'],
  ['Wegovy', '25 mg', 'daily'],
  ['Wegovy', '4MG tablet', 'daily'],
  ['Trulicity', '1.5 mg', 'weekly'],
  ['Test drug', '5 mg', null],
])('maps drugName %j and strength %j to %s', (drugName, strength, expectedFrequency) => {
  expect(getCatalogFrequency(drugName, strength)).toBe(expectedFrequency);
});
