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
  let pendingConfirmation: Promise<void> | null = null;

  const writeBuffer = async (createWrite: (edits: Partial<WizardValues>) => AppThunk) => {
    clearTimeout(autosaveTimer);
    const flushedEdits = bufferedEdits;
    await dispatch(createWrite(flushedEdits));
    // Edits that arrived during the write replaced the object, and have their own timer.
    if (bufferedEdits === flushedEdits) {
      bufferedEdits = {};
    }
  };

  const flushEdits = async (questionId?: string) => {
    if (pendingConfirmation) {
      // The buffer still holds the edits being confirmed. Storing them again would mark them pending.
      await pendingConfirmation.catch(() => undefined);
    }
    await writeBuffer(edits => saveDraft(openedDraft, edits, questionId));
  };

  const confirmAnswer = (questionId: QuestionId) => {
    const write = writeBuffer(edits => confirmQuestion(openedDraft, questionId, edits));
    pendingConfirmation = write.finally(() => {
      pendingConfirmation = null;
    });
    return pendingConfirmation;
  };

  return {
    flushEdits,
    confirmAnswer,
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
