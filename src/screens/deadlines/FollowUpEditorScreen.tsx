import { useState } from 'react';
import { View } from 'react-native';
import { selectAppeal } from '../../features/appeals/appealSelectors';
import { createFollowUp, type FollowUp } from '../../features/deadlines/followUp';
import {
  createFollowUpFormSchema,
  listDueDateShortcuts,
  listTitleShortcuts,
} from '../../features/deadlines/followUpForm';
import { deleteFollowUp, saveFollowUp } from '../../features/deadlines/followUpThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectFollowUps, selectLocale, selectToday } from '../../features/store/selectors';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { radius } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { Button } from '../../shared/ui/Button';
import { DrugTile } from '../../shared/ui/DrugTile';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { FieldShortcuts } from '../../widgets/deadlines/FieldShortcuts';

export const FollowUpEditorScreen = ({
  navigation,
  route: { params = {} },
}: RootScreenProps<'FollowUpEditor'>) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const followUp = useAppSelector(state =>
    selectFollowUps(state).find(({ id }) => id === params.followUpId),
  );
  // Outlives a deletion, so that the screen does not change during its closing transition.
  const [appealId] = useState(followUp?.appealId ?? params.appealId);
  const appeal = useAppSelector(state => selectAppeal(state, appealId ?? ''));
  const isNew = params.followUpId === undefined;

  const { form, formScreenProps, close } = useFormScreen({
    schema: createFollowUpFormSchema(locale),
    defaultValues: {
      title: followUp?.title ?? params.title ?? '',
      dueDate: formatDateInput(followUp?.dueDate ?? null, locale),
    },
    onSave: async (fields, closeForm) => {
      const savedFollowUp = followUp
        ? { ...followUp, ...fields }
        : createFollowUp({ ...fields, appealId: appeal?.id ?? null });
      await dispatch(saveFollowUp(savedFollowUp));
      showToast({ message: t('deadlines.toasts.saved') });
      closeForm();
    },
  });

  const [restoreFollowUp] = useAsyncAction((deletedFollowUp: FollowUp) =>
    dispatch(saveFollowUp(deletedFollowUp)),
  );
  const [removeFollowUp] = useAsyncAction(async () => {
    if (followUp) {
      await dispatch(deleteFollowUp(followUp.id));
      showToast({
        message: t('deadlines.toasts.deleted'),
        action: { label: t('common.actions.undo'), onPress: () => restoreFollowUp(followUp) },
      });
      close();
    }
  });

  return (
    <FormScreen
      title={t(isNew ? 'deadlines.editor.addTitle' : 'deadlines.editor.editTitle')}
      {...formScreenProps}
    >
      {appeal && (
        <View style={styles.appeal}>
          <ListRow
            title={t('deadlines.editor.appealTitle', { drugName: appeal.drugNameSnapshot })}
            subtitle={appeal.planSnapshot.insurer}
            leading={<DrugTile drugName={appeal.drugNameSnapshot} />}
            hasChevron={!isNew}
            onPress={
              isNew ? undefined : () => navigation.navigate('AppealDetail', { appealId: appeal.id })
            }
          />
        </View>
      )}
      <FormTextField
        control={form.control}
        name="title"
        label={t('deadlines.editor.titleLabel')}
        autoCapitalize="sentences"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('dueDate')}
      />
      {isNew && !params.title && (
        <FieldShortcuts
          form={form}
          name="title"
          label={t('deadlines.editor.suggestionsLabel')}
          options={listTitleShortcuts()}
        />
      )}
      <FormDateField
        control={form.control}
        name="dueDate"
        label={t('deadlines.editor.dueDateLabel')}
        locale={locale}
        isLastField
      />
      <FieldShortcuts
        form={form}
        name="dueDate"
        label={t('deadlines.editor.shortcutsLabel')}
        options={listDueDateShortcuts(today, locale)}
      />
      {!isNew && (
        <Button
          label={t('deadlines.editor.delete')}
          variant="destructiveText"
          onPress={removeFollowUp}
        />
      )}
    </FormScreen>
  );
};

const useStyles = createThemedStyles(colors => ({
  appeal: { borderRadius: radius.control, backgroundColor: colors.page },
}));
