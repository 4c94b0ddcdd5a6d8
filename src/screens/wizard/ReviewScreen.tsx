import { CommonActions, type NavigationState, useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { type EnclosureId, getEnclosures } from '../../features/letters/enclosures';
import { findMissingAnswers } from '../../features/letters/missingAnswers';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectDraftAppeal } from '../../features/wizard/draftThunks';
import { QUESTION_IDS_BY_REQUIRED_ANSWER, type QuestionId } from '../../features/wizard/questions';
import {
  confirmPendingQuestions,
  toggleEnclosureAnswer,
} from '../../features/wizard/questionThunks';
import { buildReviewSections } from '../../features/wizard/reviewSections';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Deferred } from '../../shared/ui/Deferred';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { EnclosureChecklist } from '../../widgets/letters/EnclosureChecklist';
import { MissingAnswerList } from '../../widgets/wizard/MissingAnswerList';
import { QuestionHeading } from '../../widgets/wizard/QuestionHeading';
import { ReviewCard } from '../../widgets/wizard/ReviewCard';
import { StepProgress } from '../../widgets/wizard/StepProgress';
import { DeletedAppealNotice } from './DeletedAppealNotice';
import { ResumeBanner } from './ResumeBanner';
import { WizardHeader } from './WizardHeader';
import { useWizardSession } from './wizardSession';
import type { WizardStackProps } from './wizardStackRoutes';

const FIRST_SCREEN_CARD_COUNT = 2;

/** Replaces the wizard with the letter, directly above the appeal's own screen. */
const createLetterReset = (appealId: string) => (state: NavigationState) => {
  const earlierRoutes = state.routes.slice(0, -1);
  const detailIndex = earlierRoutes.findIndex(
    ({ name, params }) =>
      name === 'AppealDetail' && params && 'appealId' in params && params.appealId === appealId,
  );
  const routesToDetail =
    detailIndex === -1
      ? [
          ...earlierRoutes.filter(({ name }) => name !== 'Letter'),
          { name: 'AppealDetail', params: { appealId } },
        ]
      : earlierRoutes.slice(0, detailIndex + 1);
  const routes = [
    ...routesToDetail,
    { name: 'Letter', params: { appealId, shouldRegenerate: true } },
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

export const ReviewScreen = ({ route, navigation }: WizardStackProps<'Review'>) => {
  const session = useWizardSession();
  const { openedDraft, isReviewOnly, rootNavigation } = session;
  const dispatch = useAppDispatch();
  const appeal = useAppSelector(state => selectDraftAppeal(state, openedDraft));
  const [hasTriedGenerating, setHasTriedGenerating] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  const confirmEdits = useCallback(async () => {
    await session.flushEdits();
    return dispatch(confirmPendingQuestions(session.openedDraft));
  }, [session, dispatch]);

  // An edit counts also when the user returns from it by going back.
  useFocusEffect(
    useCallback(() => {
      confirmEdits().catch(session.showAutosaveError);
    }, [confirmEdits, session]),
  );

  const openQuestion = (questionId: QuestionId) => {
    if (navigation.isFocused()) {
      navigation.push('Question', { questionId, isEdit: true });
    }
  };

  const [toggleEnclosure] = useAsyncAction((appealId: string, id: EnclosureId) =>
    dispatch(toggleEnclosureAnswer(appealId, id)),
  );

  const [generateLetter, isGenerationSlow] = useAsyncAction(async () => {
    const invalidQuestionId = await confirmEdits();
    const confirmedAppeal = session.readContext().appeal;
    if (!confirmedAppeal || !navigation.isFocused()) {
      return;
    }
    if (invalidQuestionId) {
      openQuestion(invalidQuestionId);
    } else if (findMissingAnswers(confirmedAppeal).length > 0) {
      setHasTriedGenerating(true);
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      rootNavigation.dispatch(createLetterReset(confirmedAppeal.id));
      await session.discardDraft();
    }
  });

  if (!appeal) {
    return <DeletedAppealNotice />;
  }
  const missingAnswers = hasTriedGenerating ? findMissingAnswers(appeal) : [];
  const reviewCards = buildReviewSections(appeal).map(section => (
    <ReviewCard key={section.title} section={section} onEdit={openQuestion} />
  ));
  return (
    <Screen>
      <WizardHeader />
      {!isReviewOnly && <StepProgress step={6} fraction={1} />}
      <ScrollBody
        scrollRef={scrollRef}
        footer={
          <Button
            label={t('wizard.review.generate')}
            onPress={generateLetter}
            isBusy={isGenerationSlow}
          />
        }
      >
        <View style={styles.introduction}>
          {missingAnswers.length > 0 ? (
            <MissingAnswerList
              answers={missingAnswers}
              onSelect={answer => openQuestion(QUESTION_IDS_BY_REQUIRED_ANSWER[answer])}
            />
          ) : (
            route.params?.isResumed && <ResumeBanner />
          )}
          <QuestionHeading title={t('wizard.review.title')} purpose={t('wizard.review.purpose')} />
        </View>
        {reviewCards.slice(0, FIRST_SCREEN_CARD_COUNT)}
        <Deferred>
          {reviewCards.slice(FIRST_SCREEN_CARD_COUNT)}
          <SectionHeader title={t('wizard.review.enclosures')} />
          <View style={styles.enclosures}>
            <EnclosureChecklist
              enclosures={getEnclosures(appeal)}
              onToggle={id => toggleEnclosure(appeal.id, id)}
            />
          </View>
        </Deferred>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  enclosures: { borderRadius: radius.card, overflow: 'hidden' },
  introduction: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
