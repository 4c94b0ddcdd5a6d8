import type { ReactNode } from 'react';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';

type AmountRowProps = {
  title: string;
  subtitle: string;
  amount: string;
  leading?: ReactNode;
  onPress?: () => void;
};

export const AmountRow = ({ amount, ...rowProps }: AmountRowProps) => {
  // On a narrow screen, the title needs the chevron's width.
  const isRowCramped = useIsRowCramped();
  return (
    <ListRow
      {...rowProps}
      trailing={<AppText variant="rowTitle">{amount}</AppText>}
      hasChevron={rowProps.onPress !== undefined && !isRowCramped}
    />
  );
};
