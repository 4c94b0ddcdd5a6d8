import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Supply } from '../../features/payments/supply';
import { isPrescriptionActive, type Prescription } from '../../features/prescriptions/prescription';
import type { MoneyFormatter } from '../../features/store/selectors';
import type { CalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { DrugTile } from '../../shared/ui/DrugTile';
import { EqualRow } from '../../shared/ui/EqualRow';
import { ListRow } from '../../shared/ui/ListRow';
import { MetricCapsule } from '../../shared/ui/MetricCapsule';
import { StatusChip } from '../../shared/ui/StatusChip';
import { Touchable } from '../../shared/ui/Touchable';
import { ApprovalLine } from './ApprovalLine';

const LOW_SUPPLY_DAYS = 3;

type PrescriptionCardProps = {
  prescription: Prescription;
  /** Undefined for an ended prescription, and before the first payment. */
  supply: Supply | undefined;
  yearToDateCents: number;
  today: CalendarDate;
  money: MoneyFormatter;
  onEdit: (prescriptionId: string) => void;
  onLogPayment: (prescriptionId: string) => void;
};

export const PrescriptionCard = memo(
  ({
    prescription,
    supply,
    yearToDateCents,
    today,
    money,
    onEdit,
    onLogPayment,
  }: PrescriptionCardProps) => {
    const { id, drugName, strength, frequency, prescriber, approvedThrough } = prescription;
    const isActive = isPrescriptionActive(prescription, today);
    const frequencyLabel = frequency !== 'other' && t(`prescriptions.frequencies.${frequency}`);
    return (
      <>
        <Touchable accessibilityHint={t('prescriptions.card.editHint')} onPress={() => onEdit(id)}>
          <ListRow
            leading={<DrugTile drugName={drugName} />}
            title={drugName}
            subtitle={joinDetails(strength, frequencyLabel, prescriber)}
            trailing={
              <StatusChip
                label={isActive ? t('prescriptions.active') : t('prescriptions.ended')}
                tone={isActive ? 'success' : 'neutral'}
              />
            }
          />
          {supply && (
            <View style={styles.block}>
              <EqualRow>
                <View
                  role="group"
                  collapsable={false}
                  aria-label={t('prescriptions.card.spokenSupply', { count: supply.daysLeft })}
                  style={styles.supply}
                >
                  <MetricCapsule
                    label={t('prescriptions.card.supplyLeft')}
                    value={t('prescriptions.card.shortDayCount', { dayCount: supply.daysLeft })}
                    fraction={supply.fraction}
                    tone={supply.daysLeft <= LOW_SUPPLY_DAYS ? 'warning' : 'accent'}
                  />
                </View>
                <MetricCapsule
                  label={t('prescriptions.card.thisYear')}
                  value={money.formatWhole(yearToDateCents)}
                />
              </EqualRow>
            </View>
          )}
          {isActive && approvedThrough !== null && (
            <View style={styles.block}>
              <ApprovalLine approvedThrough={approvedThrough} today={today} />
            </View>
          )}
        </Touchable>
        {isActive && !supply && (
          <View style={styles.block}>
            <Button
              label={t('prescriptions.card.logFirstPayment')}
              variant="tinted"
              icon={Plus}
              onPress={() => onLogPayment(id)}
            />
          </View>
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  supply: { flexGrow: 1 },
  block: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
