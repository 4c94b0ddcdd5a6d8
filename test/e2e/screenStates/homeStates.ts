import type { ScreenState } from './screenState';

export const homeStates: ScreenState[] = [{ name: 'home-typical' }];
