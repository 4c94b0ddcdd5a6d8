import { selectAppealsById } from '../store/selectors';
import type { RootState } from '../store/store';
import { REVIEW_POSITION } from './questions';
import { isResumable } from './wizardDraft';

/** True while the appeal may hold prefilled answers that its wizard has not shown. */
export const selectHasUnseenQuestions = (state: RootState, appealId: string): boolean =>
  state.records.wizardDrafts.some(
    draft =>
      draft.appealId === appealId &&
      draft.questionId !== REVIEW_POSITION &&
      isResumable(draft, selectAppealsById(state)),
  );
