import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import type { RenewalItem } from '../../features/deadlines/deadlineItem';
import { getDeadlineTitle } from '../../features/deadlines/describeDeadline';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { DeadlineRow } from './DeadlineRow';
import { RowActions } from './RowActions';

type RenewalCardProps = { item: RenewalItem; today: CalendarDate };

/** A renewal is completed by entering the new approved-through date on its prescription. */
export const RenewalCard = memo(({ item, today }: RenewalCardProps) => {
  const { id: prescriptionId, drugName } = item.prescription;
  const navigation = useNavigation();
  const openPrescription = () => navigation.navigate('PrescriptionEditor', { prescriptionId });
  const addFollowUp = () =>
    navigation.navigate('FollowUpEditor', { title: t('deadlines.renewalFollowUpTitle') });
  return (
    <>
      <DeadlineRow item={item} today={today} onPress={openPrescription} />
      <RowActions
        rowTitle={`${getDeadlineTitle(item)}, ${drugName}`}
        actions={[
          { label: t('deadlines.actions.followUp'), icon: Plus, onPress: addFollowUp },
          { label: t('deadlines.actions.renew'), icon: CalendarDays, onPress: openPrescription },
        ]}
      />
    </>
  );
});
