import type { DrugSearch } from '../../shared/services/drugSearch';
import { DRUG_CATALOG } from './drugCatalog';

/** Matches the prefix of a name or an ingredient, in any case. */
export const bundledDrugSearch: DrugSearch = {
  search: async query => {
    const prefix = query.trim().toLowerCase();
    return DRUG_CATALOG.filter(({ name, ingredients }) =>
      [name, ...ingredients].some(term => term.toLowerCase().startsWith(prefix)),
    ).map(({ name, rxcui }) => ({ name, rxcui }));
  },
};
