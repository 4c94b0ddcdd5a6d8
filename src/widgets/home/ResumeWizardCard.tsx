import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { StyleSheet } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';

type ResumeWizardCardProps = { appeal: Appeal | null };

export const ResumeWizardCard = ({ appeal }: ResumeWizardCardProps) => {
  const navigation = useNavigation();
  return (
    <Card hasRows style={styles.card}>
      <ListRow
        title={t('home.resume.title')}
        subtitle={
          appeal
            ? t('home.resume.messageForDrug', { drugName: appeal.drugNameSnapshot })
            : t('home.resume.message')
        }
        leading={<IconTile icon={FilePenLine} tone="review" />}
        hasChevron
        onPress={() => navigation.navigate('Wizard', { appealId: appeal?.id })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
