import { bundledDrugSearch } from './bundledDrugSearch';

const searchNames = async (query: string) =>
  (await bundledDrugSearch.search(query)).map(({ name }) => name);

it('returns the name and rxcui of a brand prefix', async () => {
  expect(await bundledDrugSearch.search('Zep')).toEqual([{ name: 'Zepbound', rxcui: '2669702' }]);
});

it('returns the ingredient, then its brands, for an ingredient prefix', async () => {
  expect(await searchNames('sema')).toEqual(['semaglutide', 'Ozempic', 'Wegovy', 'Rybelsus']);
});

it('ignores case and surrounding spaces', async () => {
  expect(await searchNames(' WEGO ')).toEqual(['Wegovy']);
});

it('matches the second ingredient of a combination', async () => {
  expect(await searchNames('lixi')).toContain('Soliqua');
});

it.each(['glutide', 'Test drug', '.*('])('returns nothing for %j', async query => {
  expect(await searchNames(query)).toEqual([]);
});
