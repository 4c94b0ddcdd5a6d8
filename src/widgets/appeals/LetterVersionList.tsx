import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { getLevelLabel } from '../../features/appeals/appealLabels';
import type { LoadedRow } from '../../features/database/tables';
import { formatDate, toCalendarDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';

type LetterVersionListProps = {
  letters: LoadedRow<'letterVersions'>[];
  onOpen: (letterVersionId: string) => void;
  onShare: (letterVersionId: string) => void;
};

export const LetterVersionList = ({ letters, onOpen, onShare }: LetterVersionListProps) => (
  <Card hasRows>
    {letters.length === 0 && (
      <ListRow
        title={t('appeals.letters.emptyTitle')}
        subtitle={t('appeals.letters.emptyMessage')}
        leading={<IconTile icon={FileText} tone="neutral" />}
      />
    )}
    {letters.map(({ id, version, level, createdAt }) => (
      <ListRow
        key={id}
        title={t('appeals.letters.version', { version })}
        subtitle={joinDetails(
          formatDate(toCalendarDate(new Date(createdAt))),
          level !== 'first_appeal' && getLevelLabel(level),
        )}
        leading={<IconTile icon={FileText} />}
        control={
          <IconButton
            icon={Share}
            color="accent"
            label={t('appeals.letters.share', { version })}
            onPress={() => onShare(id)}
          />
        }
        onPress={() => onOpen(id)}
      />
    ))}
  </Card>
);
