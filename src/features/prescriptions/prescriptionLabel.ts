import type { Prescription } from './prescription';

/** Returns "Zepbound 5 mg", or the name alone when `strength` is empty. */
export const formatPrescriptionLabel = ({
  drugName,
  strength,
}: Pick<Prescription, 'drugName' | 'strength'>): string => `${drugName} ${strength}`.trim();
