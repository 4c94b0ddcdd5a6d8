import { useNavigation } from '@react-navigation/native';
import { t } from '../../shared/i18n/translate';
import { EmptyState } from '../../shared/ui/EmptyState';

type PaymentsEmptyStateProps = {
  /** The month or year that has no payments. Omit it when there are none at all. */
  period?: string;
  prescriptionId?: string;
};

export const PaymentsEmptyState = ({ period, prescriptionId }: PaymentsEmptyStateProps) => {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('PaymentEditor', { prescriptionId });
  return (
    <EmptyState
      illustration="payments"
      title={period ? t('payments.empty.periodTitle', { period }) : t('payments.empty.title')}
      message={t(period ? 'payments.empty.periodMessage' : 'payments.empty.message')}
      actions={[{ label: t('payments.log'), onPress: openEditor }]}
    />
  );
};
