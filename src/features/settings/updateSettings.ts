import { commitChanges } from '../store/commitChanges';
import type { Settings } from './settings';

export const updateSettings = (settings: Partial<Settings>) =>
  commitChanges(() => [{ type: 'settings', settings }]);
