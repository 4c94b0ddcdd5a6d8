import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QuestionId } from '../../features/wizard/questions';

/** The stack inside the `Wizard` route. It holds one `Question` per question reached. */
export type WizardStackRoutes = {
  Question: {
    questionId: QuestionId;
    /** Opened from the review, to which it returns. */
    isEdit?: boolean;
    isResumed?: boolean;
  };
  Review: { isResumed?: boolean } | undefined;
};

export type WizardStackProps<Name extends keyof WizardStackRoutes> = NativeStackScreenProps<
  WizardStackRoutes,
  Name
>;
