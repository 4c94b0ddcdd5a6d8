import type { Frequency } from '../prescriptions/prescription';
import { type CatalogDrug, DRUG_CATALOG } from './drugCatalog';

export const findCatalogDrug = (drugName: string): CatalogDrug | undefined => {
  const normalizedName = drugName.trim().toLowerCase();
  return DRUG_CATALOG.find(({ name }) => name.toLowerCase() === normalizedName);
};

/** Returns null if `drugName` is not in the catalog. */
export const getCatalogFrequency = (drugName: string, strength: string): Frequency | null => {
  const drug = findCatalogDrug(drugName);
  if (!drug) {
    return null;
  }
  return drug.dailyTabletStrengths?.includes(strength) ? 'daily' : drug.frequency;
};
