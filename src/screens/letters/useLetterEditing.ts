import { useRef, useState } from 'react';
import type { LetterText } from '../../features/letters/letterText';
import type { DraftAutosave } from './useDraftAutosave';

/** Edit mode. Typed text stays out of React state until editing ends, so typing renders nothing. */
export const useLetterEditing = (
  { scheduleDraft, flushDraft, clearPendingLetter }: DraftAutosave,
  letter: LetterText,
  onChange: (letter: LetterText) => void,
) => {
  const [isEditing, setIsEditing] = useState(false);
  const typedLetterRef = useRef<LetterText | null>(null);

  const changeBody = (body: string) => {
    typedLetterRef.current = { ...letter, body, isEdited: true };
    scheduleDraft(typedLetterRef.current);
  };

  const getLatestLetter = (): LetterText => typedLetterRef.current ?? letter;

  const finishEditing = () => {
    flushDraft();
    onChange(getLatestLetter());
    typedLetterRef.current = null;
    setIsEditing(false);
  };

  return {
    isEditing,
    startEditing: () => setIsEditing(true),
    changeBody,
    getLatestLetter,
    finishEditing,
    clearPendingLetter,
  };
};
