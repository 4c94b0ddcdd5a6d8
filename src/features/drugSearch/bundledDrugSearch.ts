import type { DrugSearch } from '../../shared/services/drugSearch';

export const bundledDrugSearch: DrugSearch = { search: async () => [] };
