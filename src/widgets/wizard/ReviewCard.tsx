import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuestionId } from '../../features/wizard/questions';
import type { ReviewItem, ReviewSection } from '../../features/wizard/reviewSections';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { Icon } from '../../shared/ui/Icon';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Touchable } from '../../shared/ui/Touchable';

type ReviewRowProps = { item: ReviewItem; onPress: () => void };

const ReviewRow = ({ item: { label, answer, isIncomplete }, onPress }: ReviewRowProps) => {
  const status = t(isIncomplete ? 'wizard.review.needed' : 'wizard.review.unanswered');
  const maxLineCount = useIsLargeText() ? 12 : 6;
  const isStatusShown = isIncomplete || answer === '';
  return (
    <Touchable
      aria-label={t('wizard.review.edit', {
        label,
        answer: [answer, isStatusShown && status].filter(Boolean).join(', '),
      })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="neutral">
          {label}
        </AppText>
        {answer !== '' && <AppText numberOfLines={maxLineCount}>{answer}</AppText>}
        {isStatusShown && <AppText color={isIncomplete ? 'error' : 'neutral'}>{status}</AppText>}
      </View>
      <Icon icon={Pencil} size={18} color="accent" />
    </Touchable>
  );
};

type ReviewCardProps = { section: ReviewSection; onEdit: (questionId: QuestionId) => void };

export const ReviewCard = ({ section, onEdit }: ReviewCardProps) => (
  <>
    <SectionHeader title={section.title} />
    <Card hasRows>
      {section.items.map((item, index) => (
        <Fragment key={item.questionId}>
          {index > 0 && <Divider />}
          <ReviewRow item={item} onPress={() => onEdit(item.questionId)} />
        </Fragment>
      ))}
    </Card>
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
