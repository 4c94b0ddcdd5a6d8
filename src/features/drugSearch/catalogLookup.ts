import type { Frequency } from '../prescriptions/prescription';
import { type CatalogDrug, DRUG_CATALOG } from './drugCatalog';

const normalizeText = (text: string): string => text.replace(/\s/g, '').toLowerCase();

const drugsByName = new Map(DRUG_CATALOG.map(drug => [normalizeText(drug.name), drug]));

export const findCatalogDrug = (drugName: string): CatalogDrug | undefined =>
  drugsByName.get(normalizeText(drugName));

/** Returns null if `drugName` is not in the catalog. */
export const getCatalogFrequency = (drugName: string, strength: string): Frequency | null => {
  const drug = findCatalogDrug(drugName);
  if (!drug) {
    return null;
  }
  const isTablet = drug.dailyTabletStrengths?.some(tabletStrength =>
    normalizeText(strength).startsWith(normalizeText(tabletStrength)),
  );
  return isTablet ? 'daily' : drug.frequency;
};
