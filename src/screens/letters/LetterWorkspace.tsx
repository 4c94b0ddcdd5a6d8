import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, useEffect, useEffectEvent, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Appeal } from '../../features/appeals/appeal';
import { selectAppealLetters } from '../../features/appeals/appealSelectors';
import { describeLetterVersion } from '../../features/letters/describeLetterVersion';
import { toggleEnclosure } from '../../features/letters/draftThunks';
import { type EnclosureId, getEnclosures } from '../../features/letters/enclosures';
import { selectUnchangedLetterVersion } from '../../features/letters/letterSelectors';
import type { LetterText } from '../../features/letters/letterText';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { joinDetails } from '../../shared/text';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { TextButton } from '../../shared/ui/TextButton';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { EnclosureChecklist } from '../../widgets/letters/EnclosureChecklist';
import { LetterBanners } from '../../widgets/letters/LetterBanners';
import { LetterCaption } from '../../widgets/letters/LetterCaption';
import { LetterEditor } from '../../widgets/letters/LetterEditor';
import { LetterFooter } from '../../widgets/letters/LetterFooter';
import { LetterMenu } from '../../widgets/letters/LetterMenu';
import { LetterPaper } from '../../widgets/letters/LetterPaper';
import { LetterScrollView } from '../../widgets/letters/LetterScrollView';
import type { DraftAutosave } from './useDraftAutosave';
import { useLetterEditing } from './useLetterEditing';
import { useRegenerateLetter } from './useRegenerateLetter';
import { useSaveLetter } from './useSaveLetter';

type LetterWorkspaceProps = {
  appeal: Appeal;
  letter: LetterText;
  autosave: DraftAutosave;
  onChange: (letter: LetterText) => void;
  shouldRegenerate: boolean;
};

/** The current text, once it has loaded: preview, edit, save and export. */
export const LetterWorkspace = ({
  appeal,
  letter,
  autosave,
  onChange,
  shouldRegenerate,
}: LetterWorkspaceProps) => {
  const appealId = appeal.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<'Letter'>['navigation']>();
  const showToast = useToast();
  const insets = useSafeAreaInsets();
  // The view's frame excludes the top inset, and the keyboard covers the footer's bottom inset.
  const keyboardOffset = insets.top - insets.bottom;
  const versions = useAppSelector(state => selectAppealLetters(state, appealId));
  const savedVersion = useAppSelector(state => selectUnchangedLetterVersion(state, appealId));
  const editing = useLetterEditing(autosave, letter, onChange);
  const footerProps = useSaveLetter(appealId, editing);
  const showStoredDraft = (storedLetter: LetterText) => {
    autosave.clearPendingLetter();
    onChange(storedLetter);
  };
  const reviewAnswers = () => navigation.navigate('Wizard', { appealId });
  const startRegeneration = useRegenerateLetter(appeal, letter, showStoredDraft);
  const regenerateWithToast = () =>
    startRegeneration(() => showToast({ message: t('letters.regenerated') }));
  const [changeEnclosure] = useAsyncAction(async (enclosureId: EnclosureId) =>
    showStoredDraft(await dispatch(toggleEnclosure(appealId, enclosureId, letter))),
  );

  const handleRegenerateParameter = useEffectEvent(() => {
    navigation.setParams({ shouldRegenerate: false });
    startRegeneration();
  });
  useEffect(() => {
    if (shouldRegenerate) {
      handleRegenerateParameter();
    }
  }, [shouldRegenerate]);

  // An export adds a banner above the letter, which the user has usually scrolled past.
  const isExported = !!savedVersion?.pdfPath;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (isExported) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isExported]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.workspace}
    >
      <ScreenHeader
        title={t('letters.title')}
        trailing={
          editing.isEditing ? (
            <TextButton label={t('letters.actions.done')} onPress={editing.finishEditing} />
          ) : (
            <>
              <TextButton label={t('common.actions.edit')} onPress={editing.startEditing} />
              <LetterMenu
                versions={versions}
                onRegenerate={regenerateWithToast}
                onReviewAnswers={reviewAnswers}
                onOpenVersion={letterVersionId =>
                  navigation.push('Letter', { appealId, letterVersionId })
                }
              />
            </>
          )
        }
      />
      {editing.isEditing ? (
        <LetterEditor initialBody={letter.body} onChangeBody={editing.changeBody} />
      ) : (
        <LetterScrollView ref={scrollRef}>
          <LetterBanners
            appeal={appeal}
            letter={letter}
            isExported={isExported}
            onRegenerate={regenerateWithToast}
            onReviewAnswers={reviewAnswers}
            onMarkSubmitted={() => navigation.navigate('MarkSubmitted', { appealId })}
          />
          <EnclosureChecklist enclosures={getEnclosures(appeal)} onToggle={changeEnclosure} />
          <LetterCaption
            text={
              savedVersion
                ? joinDetails(
                    t('letters.version', { version: savedVersion.version }),
                    describeLetterVersion(savedVersion),
                  )
                : t('letters.notSaved')
            }
          />
          <LetterPaper body={letter.body} />
        </LetterScrollView>
      )}
      <LetterFooter {...footerProps} isEditing={editing.isEditing} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ workspace: { flex: 1 } });
