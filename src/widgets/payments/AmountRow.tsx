import type { ReactNode } from 'react';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';

type AmountRowProps = {
  title: string;
  subtitle: string;
  amount: string;
  leading?: ReactNode;
  onPress?: () => void;
};

export const AmountRow = ({ amount, ...rowProps }: AmountRowProps) => (
  <ListRow
    {...rowProps}
    trailing={<AppText variant="rowTitle">{amount}</AppText>}
    hasChevron={rowProps.onPress !== undefined}
  />
);
