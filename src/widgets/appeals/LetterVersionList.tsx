import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { LoadedRow } from '../../features/database/tables';
import { describeLetterVersion } from '../../features/letters/describeLetterVersion';
import { t } from '../../shared/i18n/translate';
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
    {letters.map(letter => (
      <ListRow
        key={letter.id}
        title={t('appeals.letters.version', { version: letter.version })}
        subtitle={describeLetterVersion(letter)}
        leading={<IconTile icon={FileText} />}
        control={
          <IconButton
            icon={Share}
            color="accent"
            label={t('appeals.letters.share', { version: letter.version })}
            onPress={() => onShare(letter.id)}
          />
        }
        onPress={() => onOpen(letter.id)}
      />
    ))}
  </Card>
);
