import type { ScreenState } from './screenState';

export const prescriptionStates: ScreenState[] = [];
