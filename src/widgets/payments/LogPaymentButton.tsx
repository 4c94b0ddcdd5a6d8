import Plus from 'lucide-react-native/icons/plus';
import { t } from '../../shared/i18n/translate';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';

type LogPaymentButtonProps = { onPress: () => void };

/** A header action, since a floating button would cover amounts. It drops its text to fit. */
export const LogPaymentButton = ({ onPress }: LogPaymentButtonProps) => {
  const isLargeText = useIsLargeText();
  const isRowCramped = useIsRowCramped();
  const buttonProps = { icon: Plus, label: t('payments.log'), onPress };
  return isLargeText || isRowCramped ? (
    <IconButton color="accent" {...buttonProps} />
  ) : (
    <Button variant="tinted" {...buttonProps} />
  );
};
