import type { ScreenState } from './screenState';

export const costStates: ScreenState[] = [];
