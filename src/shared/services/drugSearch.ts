export type DrugSearchResult = { name: string; rxcui: string | null };

export type DrugSearch = {
  search(query: string): Promise<DrugSearchResult[]>;
};
