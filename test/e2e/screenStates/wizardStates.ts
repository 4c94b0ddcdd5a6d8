import type { ScreenState } from './screenState';

export const wizardStates: ScreenState[] = [];
