import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { getRequiredAnswerLabel, type RequiredAnswer } from '../../features/letters/missingAnswers';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type MissingAnswerListProps = {
  answers: RequiredAnswer[];
  onSelect: (answer: RequiredAnswer) => void;
};

export const MissingAnswerList = ({ answers, onSelect }: MissingAnswerListProps) => {
  const styles = useStyles();
  const title = t('wizard.review.missing', { count: answers.length });
  useAnnouncement(title);
  return (
    <View style={styles.card}>
      <AppText role="alert" variant="value">
        {title}
      </AppText>
      {answers.map(answer => (
        <Touchable key={answer} role="link" onPress={() => onSelect(answer)} style={styles.link}>
          <AppText variant="rowTitle" color="error" style={styles.label}>
            {getRequiredAnswerLabel(answer)}
          </AppText>
          <Icon icon={ChevronRight} size={20} color="error" />
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tints.error,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
}));
