import type { Appeal } from '../appeals/appeal';
import { selectAppeal } from '../appeals/appealSelectors';
import type { RootState } from '../store/store';

export const requireAppeal = (state: RootState, appealId: string): Appeal => {
  const appeal = selectAppeal(state, appealId);
  if (!appeal) {
    throw new Error(`appeals has no row with id ${appealId}`);
  }
  return appeal;
};
