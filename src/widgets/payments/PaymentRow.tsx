import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Payment } from '../../features/payments/payment';
import { formatPrescriptionLabel } from '../../features/prescriptions/prescriptionLabel';
import type { MoneyFormatter } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { DateTile } from '../../shared/ui/DateTile';
import { AmountRow } from './AmountRow';

type PaymentRowProps = { payment: Payment; drugName: string; money: MoneyFormatter };

export const PaymentRow = memo(({ payment, drugName, money }: PaymentRowProps) => {
  const navigation = useNavigation();
  const detailLines = [
    joinDetails(
      t('payments.days', { count: payment.daysSupply }),
      payment.savingsCardUsed && t('payments.savingsCard'),
    ),
    payment.pharmacy,
  ];
  return (
    <AmountRow
      leading={<DateTile date={payment.fillDate} />}
      title={formatPrescriptionLabel({ drugName, strength: payment.strength })}
      subtitle={detailLines.filter(Boolean).join('\n')}
      amount={money.formatExact(payment.amountCents)}
      onPress={() => navigation.navigate('PaymentEditor', { paymentId: payment.id })}
    />
  );
});
