import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../features/store/hooks';
import { selectDraftAppeal } from '../../features/wizard/draftThunks';
import {
  getNextQuestionId,
  getProgressFraction,
  getQuestionFields,
  getQuestionStep,
  hasPendingValues,
} from '../../features/wizard/questions';
import { pickValues, type WizardValues } from '../../features/wizard/wizardValues';
import { t } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import type { FormControl } from '../../shared/ui/form/formControl';
import { KeyboardScrollBody } from '../../shared/ui/screen/KeyboardScrollBody';
import { Screen } from '../../shared/ui/screen/Screen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { NoDenialBanner } from '../../widgets/wizard/NoDenialBanner';
import { QuestionBody } from '../../widgets/wizard/QuestionBody';
import { StepProgress } from '../../widgets/wizard/StepProgress';
import { DeletedAppealNotice } from './DeletedAppealNotice';
import { ResumeBanner } from './ResumeBanner';
import { useQuestionForm } from './useQuestionForm';
import { WizardHeader } from './WizardHeader';
import { useWizardSession } from './wizardSession';
import type { WizardStackProps } from './wizardStackRoutes';

type QuestionFormProviderProps = {
  formControl: FormControl<WizardValues>;
  children: ReactNode;
};

/** Hosts `useForm`, which renders again after mounting, below the screen's scroll view and footer. */
const QuestionFormProvider = ({ formControl, children }: QuestionFormProviderProps) => (
  <FormProvider {...useForm({ formControl })}>{children}</FormProvider>
);

const QuestionForm = ({ route, navigation }: WizardStackProps<'Question'>) => {
  const { questionId, isEdit = false, isResumed } = route.params;
  const session = useWizardSession();
  const { form, context } = useQuestionForm(questionId, isEdit);
  const [canAutoFocus] = useState(() => navigation.isFocused() && !isResumed);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const openNextScreen = () => {
    const confirmedContext = session.readContext();
    const nextQuestionId = getNextQuestionId(questionId, confirmedContext);
    if (isEdit && hasPendingValues('deadline', confirmedContext)) {
      navigation.replace('Question', { questionId: 'deadline', isEdit });
    } else if (isEdit) {
      navigation.goBack();
    } else if (nextQuestionId) {
      navigation.push('Question', { questionId: nextQuestionId });
    } else {
      navigation.push('Review');
    }
  };

  const confirmValues = async (values: WizardValues) => {
    // Prefilled values are stored too, so that a later change of the defaults cannot alter them.
    session.addEdits(pickValues(values, getQuestionFields(questionId)));
    await session.confirmAnswer(questionId);
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      if (isResumed) {
        navigation.setParams({ isResumed: false });
      }
      openNextScreen();
    }
  };

  // The form focuses an invalid text field itself, but a list of options cannot take focus.
  const revealChoiceError = (errors: FieldErrors<WizardValues>) => {
    if (errors.prescriptionId || errors.planId || errors.denialReason) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  };

  const [submit, isSubmitSlow] = useAsyncAction(async () => {
    // The screen stays tappable during the transition to the next one.
    if (navigation.isFocused()) {
      await form.handleSubmit(confirmValues, revealChoiceError)();
    }
  });

  // The prescription and the plan stay. The draft would keep asking to be finished.
  const [openFollowUpEditor] = useAsyncAction(async () => {
    await session.discardDraft();
    session.rootNavigation.replace('FollowUpEditor', { title: t('wizard.noNotice.followUpTitle') });
  });

  return (
    <Screen background="card">
      <WizardHeader />
      {!isEdit && (
        <StepProgress
          step={getQuestionStep(questionId)}
          fraction={getProgressFraction(questionId)}
        />
      )}
      <KeyboardScrollBody
        scrollRef={scrollRef}
        footer={
          <Button
            label={t(isEdit ? 'wizard.done' : 'common.actions.continue')}
            onPress={submit}
            isBusy={isSubmitSlow}
          />
        }
      >
        {isResumed && <ResumeBanner />}
        <QuestionFormProvider formControl={form}>
          <QuestionBody questionId={questionId} context={context} canAutoFocus={canAutoFocus} />
        </QuestionFormProvider>
        {questionId === 'notice' && !context.appeal && (
          <NoDenialBanner onAddFollowUp={openFollowUpEditor} />
        )}
      </KeyboardScrollBody>
    </Screen>
  );
};

export const QuestionScreen = (props: WizardStackProps<'Question'>) => {
  const { key, params } = props.route;
  const { openedDraft } = useWizardSession();
  const hasAppeal = useAppSelector(state => selectDraftAppeal(state, openedDraft) !== undefined);
  // A back gesture reveals only the previous question. Deeper ones remount with current values.
  const isNearTop = useNavigationState(({ routes }) =>
    routes.slice(-2).some(route => route.key === key),
  );
  if (!isNearTop) {
    return null;
  }
  const needsAppeal = params.isEdit || getQuestionStep(params.questionId) > 3;
  return needsAppeal && !hasAppeal ? <DeletedAppealNotice /> : <QuestionForm {...props} />;
};
