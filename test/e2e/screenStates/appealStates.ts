import type { ScreenState } from './screenState';

export const appealStates: ScreenState[] = [];
