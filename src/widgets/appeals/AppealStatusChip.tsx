import type { AppealStatus } from '../../features/appeals/appeal';
import { getStatusLabel, getStatusTone } from '../../features/appeals/appealLabels';
import { StatusChip } from '../../shared/ui/StatusChip';

type AppealStatusChipProps = { status: AppealStatus };

export const AppealStatusChip = ({ status }: AppealStatusChipProps) => (
  <StatusChip label={getStatusLabel(status)} tone={getStatusTone(status)} />
);
