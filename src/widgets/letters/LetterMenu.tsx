import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { LoadedRow } from '../../features/database/tables';
import { describeLetterVersion } from '../../features/letters/describeLetterVersion';
import { t } from '../../shared/i18n/translate';
import { IconButton } from '../../shared/ui/IconButton';
import { ActionSheet } from '../../shared/ui/overlay/ActionSheet';

type LetterMenuProps = {
  versions: LoadedRow<'letterVersions'>[];
  onRegenerate: () => void;
  onReviewAnswers: () => void;
  onOpenVersion: (letterVersionId: string) => void;
};

export const LetterMenu = ({
  versions,
  onRegenerate,
  onReviewAnswers,
  onOpenVersion,
}: LetterMenuProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('letters.title')}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: ListChecks,
              label: t('letters.actions.reviewAnswers'),
              onPress: onReviewAnswers,
            },
            {
              icon: RefreshCw,
              label: t('letters.actions.regenerate'),
              description: t('letters.actions.regenerateDescription'),
              onPress: onRegenerate,
            },
            ...versions.map(version => ({
              icon: FileText,
              label: t('letters.version', { version: version.version }),
              description: describeLetterVersion(version),
              onPress: () => onOpenVersion(version.id),
            })),
          ]}
        />
      )}
    </>
  );
};
