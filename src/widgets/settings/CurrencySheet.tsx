import { StyleSheet } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { CURRENCIES, type Currency, formatMoney } from '../../shared/money';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { OptionCards } from '../../shared/ui/OptionCards';
import { Sheet } from '../../shared/ui/overlay/Sheet';

const EXAMPLE_CENTS = 2500;

type CurrencySheetProps = {
  currency: Currency;
  locale: string;
  onChange: (currency: Currency) => void;
  onClose: () => void;
};

export const CurrencySheet = ({ currency, locale, onChange, onClose }: CurrencySheetProps) => (
  <Sheet title={t('settings.currency.title')} onClose={onClose}>
    <AppText variant="label" color="neutral" style={styles.note}>
      {t('settings.currency.note')}
    </AppText>
    <OptionCards
      label={t('settings.currency.title')}
      options={CURRENCIES.map(value => ({
        value,
        label: t(`settings.currency.names.${value}`),
        description: formatMoney(EXAMPLE_CENTS, locale, value),
      }))}
      value={currency}
      onChange={value => {
        onClose();
        onChange(value);
      }}
    />
  </Sheet>
);

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, marginBottom: spacing.md },
});
