import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { REVIEW_POSITION } from '../../features/wizard/questions';
import { getResumePath } from '../../features/wizard/resumePath';
import { isDraftStarted } from '../../features/wizard/wizardDraft';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useIsMotionReduced } from '../../shared/theme/ReducedMotionProvider';
import { QuestionScreen } from './QuestionScreen';
import { ReviewScreen } from './ReviewScreen';
import { useOpenedSession, type WizardSession, WizardSessionContext } from './wizardSession';
import type { WizardStackRoutes } from './wizardStackRoutes';

const WizardStack = createNativeStackNavigator<WizardStackRoutes>();

/** Rebuilds the earlier questions too, so that the system's back gesture works after resuming. */
const buildInitialRoutes = ({ isReviewOnly, openedDraft, readContext }: WizardSession) => {
  if (isReviewOnly) {
    return [{ name: 'Review' as const }];
  }
  const { questionIds, isAtReview } = getResumePath(readContext());
  const isResumed = isDraftStarted(openedDraft);
  const questionRoutes = questionIds.map(questionId => ({
    name: 'Question' as const,
    params: {
      questionId,
      isResumed: isResumed && !isAtReview && questionId === questionIds.at(-1),
    },
  }));
  return isAtReview
    ? [...questionRoutes, { name: 'Review' as const, params: { isResumed } }]
    : questionRoutes;
};

export const WizardScreen = (props: RootScreenProps<'Wizard'>) => {
  const session = useOpenedSession(props);
  const animation = useIsMotionReduced() ? 'none' : 'default';

  const savePosition = (position: string | undefined) =>
    session
      .flushEdits(session.isReviewOnly ? undefined : position)
      .catch(session.showAutosaveError);

  return (
    <WizardSessionContext value={session}>
      <WizardStack.Navigator
        screenOptions={{ headerShown: false, animation }}
        // A nested navigator has no `initialState` prop, so its router supplies the first stack.
        UNSTABLE_router={router => ({
          getInitialState: options =>
            router.getRehydratedState({ routes: buildInitialRoutes(session) }, options),
        })}
      >
        <WizardStack.Screen
          name="Question"
          component={QuestionScreen}
          listeners={({ route: { params } }) => ({
            focus: () => savePosition(params.isEdit ? undefined : params.questionId),
          })}
        />
        <WizardStack.Screen
          name="Review"
          component={ReviewScreen}
          listeners={{ focus: () => savePosition(REVIEW_POSITION) }}
        />
      </WizardStack.Navigator>
    </WizardSessionContext>
  );
};
