import type { ScreenState } from './screenState';

export const letterStates: ScreenState[] = [];
