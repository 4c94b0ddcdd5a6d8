import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../features/store/hooks';
import { createDraftWriter, type DraftWriter } from '../../features/wizard/createDraftWriter';
import { deleteDraft, openDraft } from '../../features/wizard/draftThunks';
import { closeDraft } from '../../features/wizard/questionThunks';
import { isReviewOnlyDraft, type WizardDraft } from '../../features/wizard/wizardDraft';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useToast } from '../../shared/ui/overlay/ToastProvider';

/** One visit to the wizard, shared by its screens. */
export type WizardSession = DraftWriter & {
  openedDraft: WizardDraft;
  /** True when the visit shows an existing appeal's answers instead of asking each question. */
  isReviewOnly: boolean;
  rootNavigation: RootScreenProps<'Wizard'>['navigation'];
  showAutosaveError(): void;
  /** Stores everything typed. Runs again, without effect, when the wizard unmounts. */
  saveAnswers(): Promise<void>;
  discardDraft(): Promise<void>;
};

export const WizardSessionContext = createContext<WizardSession | null>(null);

export const useWizardSession = (): WizardSession => {
  const session = useContext(WizardSessionContext);
  if (!session) {
    throw new Error('useWizardSession requires a WizardScreen ancestor');
  }
  return session;
};

/** Opens the draft that the route asks for, and saves it on backgrounding and on unmount. */
export const useOpenedSession = ({ route, navigation }: RootScreenProps<'Wizard'>) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [session] = useState((): WizardSession => {
    const openedDraft = dispatch(openDraft(route.params ?? {}));
    const showAutosaveError = () =>
      showToast({ tone: 'error', message: t('wizard.autosaveFailed') });
    const writer = createDraftWriter(dispatch, openedDraft, showAutosaveError);
    return {
      ...writer,
      openedDraft,
      isReviewOnly: isReviewOnlyDraft(openedDraft),
      rootNavigation: navigation,
      showAutosaveError,
      saveAnswers: async () => {
        await writer.flushEdits();
        await dispatch(closeDraft(openedDraft));
      },
      discardDraft: async () => {
        // Edits left in the buffer would store the draft again on unmount.
        await writer.flushEdits();
        await dispatch(deleteDraft(openedDraft.id));
      },
    };
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        session.flushEdits().catch(session.showAutosaveError);
      }
    });
    return () => {
      subscription.remove();
      session.saveAnswers().catch(session.showAutosaveError);
    };
  }, [session]);

  return session;
};
