import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeDrugSearch } from '../../../test/support/createFakeDrugSearch';
import { createTestStore } from '../../../test/support/createTestStore';
import { advanceTime } from '../../../test/support/renderApp';
import { useDrugSuggestions } from './useDrugSuggestions';

const SEMAGLUTIDE = { name: 'semaglutide', rxcui: '1991302' };

const renderSuggestions = async (drugSearch = createFakeDrugSearch()) => {
  const { store, services } = await createTestStore();
  services.drugSearch.search = drugSearch.search;
  const { result } = renderHook(useDrugSuggestions, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const typeText = async (text: string, delayMs: number) => {
    act(() => result.current.requestSuggestions(text));
    await advanceTime(delayMs);
  };
  return { result, services, typeText, queries: drugSearch.queries };
};

it('does not search for fewer than 3 characters', async () => {
  const { typeText, queries } = await renderSuggestions();
  await typeText('se ', 1000);
  expect(queries).toEqual([]);
});

it('does not search within 400 ms of a keystroke', async () => {
  const { typeText, queries } = await renderSuggestions();
  await typeText('sem', 399);
  expect(queries).toEqual([]);
});

it('searches once for the latest text, 400 ms after it was typed', async () => {
  const { typeText, queries } = await renderSuggestions();
  await typeText('sem', 399);
  await typeText('sema', 400);
  expect(queries).toEqual(['sema']);
});

it('returns results that arrive within 3 seconds', async () => {
  const { result, typeText } = await renderSuggestions(createFakeDrugSearch({ delayMs: 2999 }));
  await typeText('sem', 5000);
  expect(result.current.suggestions).toEqual([SEMAGLUTIDE]);
});

it('ignores results that arrive after 3 seconds', async () => {
  const { result, typeText } = await renderSuggestions(createFakeDrugSearch({ delayMs: 3001 }));
  await typeText('sem', 5000);
  expect(result.current.suggestions).toEqual([]);
});

it('clears earlier suggestions when a search throws', async () => {
  const { result, services, typeText } = await renderSuggestions();
  await typeText('sem', 500);
  expect(result.current.suggestions).toEqual([SEMAGLUTIDE]);
  services.drugSearch.search = createFakeDrugSearch({ error: new Error('offline') }).search;
  await typeText('sema', 500);
  expect(result.current.suggestions).toEqual([]);
});

it('ignores a stale result that arrives after a newer one', async () => {
  const slowSearch = createFakeDrugSearch({
    results: [{ name: 'Stale', rxcui: '1' }],
    delayMs: 2000,
  });
  const { result, services, typeText } = await renderSuggestions(slowSearch);
  await typeText('sta', 500);
  services.drugSearch.search = createFakeDrugSearch().search;
  await typeText('sem', 5000);
  expect(result.current.suggestions).toEqual([SEMAGLUTIDE]);
});

it('ignores a pending result once the text is too short', async () => {
  const { result, typeText } = await renderSuggestions(createFakeDrugSearch({ delayMs: 2000 }));
  await typeText('sem', 500);
  await typeText('se', 5000);
  expect(result.current.suggestions).toEqual([]);
});
