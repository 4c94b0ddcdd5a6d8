import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { createFormControl, type Resolver } from 'react-hook-form';
import { getQuestionFields, type QuestionId } from '../../features/wizard/questions';
import { createQuestionSchema, isQuestionValid } from '../../features/wizard/questionSchemas';
import { pickValues, type WizardValues } from '../../features/wizard/wizardValues';
import { useWizardSession } from './wizardSession';

/** The form of one question. It starts from the draft and reports each edit to the autosave. */
export const useQuestionForm = (questionId: QuestionId, shouldShowErrors: boolean) => {
  const { readContext, addEdits } = useWizardSession();
  const [context] = useState(readContext);

  const resolver: Resolver<WizardValues> = async (values, _resolverContext, options) => {
    const schema = createQuestionSchema(questionId, { ...context, values });
    return standardSchemaResolver(schema, undefined, { raw: true })(values, undefined, options);
  };
  const [form] = useState(
    () => createFormControl<WizardValues>({ defaultValues: context.values, resolver }).formControl,
  );

  useEffect(() => {
    let reportedValues = context.values;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const editedFields = getQuestionFields(questionId).filter(
          name => values[name] !== reportedValues[name],
        );
        if (editedFields.length > 0) {
          reportedValues = { ...values };
          addEdits(pickValues(values, editedFields));
        }
      },
    });
  }, [form, context, questionId, addEdits]);

  useEffect(() => {
    if (shouldShowErrors && !isQuestionValid(questionId, context)) {
      // Unlike `trigger`, a submission makes the errors update as the user types.
      form.handleSubmit(() => undefined)();
    }
  }, [form, context, questionId, shouldShowErrors]);

  return { form, context };
};
