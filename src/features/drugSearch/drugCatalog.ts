import type { DrugSearchResult } from '../../shared/services/drugSearch';
import type { Frequency } from '../prescriptions/prescription';

export type CatalogDrug = DrugSearchResult & {
  /** Empty when the entry is itself an ingredient. */
  ingredients: string[];
  /** The dose frequency of `strengths`. */
  frequency: Frequency;
  strengths: string[];
  /** Set for an injection that is also sold as a daily tablet under the same name. */
  dailyTabletStrengths?: string[];
};

/**
 * Names and RxCUIs come from RxNorm, courtesy of the U.S. National Library of Medicine, which does
 * not endorse this app. They reflect June 2026. Strengths are typing shortcuts, not dosing advice.
 */
export const DRUG_CATALOG: CatalogDrug[] = [
  { name: 'semaglutide', rxcui: '1991302', ingredients: [], frequency: 'weekly', strengths: [] },
  {
    name: 'Ozempic',
    rxcui: '1991307',
    ingredients: ['semaglutide'],
    frequency: 'weekly',
    strengths: ['0.25 mg', '0.5 mg', '1 mg', '2 mg'],
    dailyTabletStrengths: ['1.5 mg', '4 mg', '9 mg'],
  },
  {
    name: 'Wegovy',
    rxcui: '2553502',
    ingredients: ['semaglutide'],
    frequency: 'weekly',
    strengths: ['0.25 mg', '0.5 mg', '1 mg', '1.7 mg', '2.4 mg', '7.2 mg'],
    dailyTabletStrengths: ['1.5 mg', '4 mg', '9 mg', '25 mg'],
  },
  {
    name: 'Rybelsus',
    rxcui: '2200645',
    ingredients: ['semaglutide'],
    frequency: 'daily',
    strengths: ['3 mg', '7 mg', '14 mg'],
  },
  { name: 'tirzepatide', rxcui: '2601723', ingredients: [], frequency: 'weekly', strengths: [] },
  {
    name: 'Mounjaro',
    rxcui: '2601734',
    ingredients: ['tirzepatide'],
    frequency: 'weekly',
    strengths: ['2.5 mg', '5 mg', '7.5 mg', '10 mg', '12.5 mg', '15 mg'],
  },
  {
    name: 'Zepbound',
    rxcui: '2669702',
    ingredients: ['tirzepatide'],
    frequency: 'weekly',
    strengths: ['2.5 mg', '5 mg', '7.5 mg', '10 mg', '12.5 mg', '15 mg'],
  },
  { name: 'orforglipron', rxcui: '2739838', ingredients: [], frequency: 'daily', strengths: [] },
  {
    name: 'Foundayo',
    rxcui: '2739845',
    ingredients: ['orforglipron'],
    frequency: 'daily',
    strengths: ['0.8 mg', '2.5 mg', '5.5 mg', '9 mg', '14.5 mg', '17.2 mg'],
  },
  { name: 'liraglutide', rxcui: '475968', ingredients: [], frequency: 'daily', strengths: [] },
  {
    name: 'Victoza',
    rxcui: '897123',
    ingredients: ['liraglutide'],
    frequency: 'daily',
    strengths: ['0.6 mg', '1.2 mg', '1.8 mg'],
  },
  {
    name: 'Saxenda',
    rxcui: '1598264',
    ingredients: ['liraglutide'],
    frequency: 'daily',
    strengths: ['0.6 mg', '1.2 mg', '1.8 mg', '2.4 mg', '3 mg'],
  },
  { name: 'dulaglutide', rxcui: '1551291', ingredients: [], frequency: 'weekly', strengths: [] },
  {
    name: 'Trulicity',
    rxcui: '1551296',
    ingredients: ['dulaglutide'],
    frequency: 'weekly',
    strengths: ['0.75 mg', '1.5 mg', '3 mg', '4.5 mg'],
  },
  { name: 'exenatide', rxcui: '60548', ingredients: [], frequency: 'other', strengths: [] },
  {
    name: 'Byetta',
    rxcui: '604751',
    ingredients: ['exenatide'],
    frequency: 'other',
    strengths: ['5 mcg', '10 mcg'],
  },
  {
    name: 'Bydureon',
    rxcui: '1242964',
    ingredients: ['exenatide'],
    frequency: 'weekly',
    strengths: ['2 mg'],
  },
  {
    name: 'Bydureon BCise',
    rxcui: null,
    ingredients: ['exenatide'],
    frequency: 'weekly',
    strengths: ['2 mg'],
  },
  { name: 'lixisenatide', rxcui: '1440051', ingredients: [], frequency: 'daily', strengths: [] },
  {
    name: 'Adlyxin',
    rxcui: '1803887',
    ingredients: ['lixisenatide'],
    frequency: 'daily',
    strengths: ['10 mcg', '20 mcg'],
  },
  { name: 'albiglutide', rxcui: '1534763', ingredients: [], frequency: 'weekly', strengths: [] },
  {
    name: 'Tanzeum',
    rxcui: '1534801',
    ingredients: ['albiglutide'],
    frequency: 'weekly',
    strengths: ['30 mg', '50 mg'],
  },
  {
    name: 'Soliqua',
    rxcui: '1858996',
    ingredients: ['insulin glargine', 'lixisenatide'],
    frequency: 'daily',
    strengths: ['100 units/33 mcg per mL'],
  },
  {
    name: 'Xultophy',
    rxcui: '1860168',
    ingredients: ['insulin degludec', 'liraglutide'],
    frequency: 'daily',
    strengths: ['100 units/3.6 mg per mL'],
  },
];
