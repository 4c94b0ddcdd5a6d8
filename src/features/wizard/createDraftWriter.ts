import pLimit from 'p-limit';
import type { AppDispatch, AppThunk } from '../store/store';
import { applyEdits, saveDraft, selectWizardContext } from './draftThunks';
import type { QuestionId } from './questions';
import { confirmQuestion } from './questionThunks';
import { createWizardContext, type WizardContext } from './wizardContext';
import type { WizardDraft } from './wizardDraft';
import type { WizardValues } from './wizardValues';

export const AUTOSAVE_DELAY_MS = 400;

export type DraftWriter = {
  /** Buffers `edits` outside the store, so that a keystroke causes no write and no selector run. */
  addEdits(edits: Partial<WizardValues>): void;
  /** Stores the buffer, and `questionId` if given. A rejection keeps the buffer. */
  flushEdits(questionId?: string): Promise<void>;
  /** Stores the buffer and confirms `questionId` in one write. A rejection keeps the buffer. */
  confirmAnswer(questionId: QuestionId): Promise<void>;
  /** Includes the buffered edits. */
  readContext(): WizardContext;
};

export const createDraftWriter = (
  dispatch: AppDispatch,
  openedDraft: WizardDraft,
  onAutosaveError: () => void,
): DraftWriter => {
  let bufferedEdits: Partial<WizardValues> = {};
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  // An overlapping write would store the same edits again, and so undo their confirmation.
  const enqueueWrite = pLimit(1);

  const writeBuffer = (createWrite: (edits: Partial<WizardValues>) => AppThunk) =>
    enqueueWrite(async () => {
      clearTimeout(autosaveTimer);
      const flushedEdits = bufferedEdits;
      await dispatch(createWrite(flushedEdits));
      // Edits that arrived during the write replaced the object, and have their own timer.
      if (bufferedEdits === flushedEdits) {
        bufferedEdits = {};
      }
    });

  const flushEdits = (questionId?: string) =>
    writeBuffer(edits => saveDraft(openedDraft, edits, questionId));

  return {
    flushEdits,
    confirmAnswer: questionId =>
      writeBuffer(edits => confirmQuestion(openedDraft, questionId, edits)),
    addEdits: edits => {
      bufferedEdits = { ...bufferedEdits, ...edits };
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(() => flushEdits().catch(onAutosaveError), AUTOSAVE_DELAY_MS);
    },
    readContext: () =>
      dispatch((_dispatch, getState) => {
        const state = getState();
        const storedContext = selectWizardContext(state, openedDraft);
        return createWizardContext(state, applyEdits(storedContext, bufferedEdits));
      }),
  };
};
