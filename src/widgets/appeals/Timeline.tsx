import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import { useWindowDimensions, View } from 'react-native';
import type { TimelineEntry } from '../../features/appeals/timeline';
import { formatDate } from '../../shared/calendarDate';
import { joinDetails } from '../../shared/text';
import { radius, spacing, typography } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

type TimelineRowProps = {
  entry: TimelineEntry;
  isCurrent: boolean;
  isLast: boolean;
  onOpenCall: (callLogId: string) => void;
};

const TimelineRow = ({ entry, isCurrent, isLast, onOpenCall }: TimelineRowProps) => {
  const styles = useStyles();
  const titleHeight = typography.rowTitle.lineHeight * Math.min(useWindowDimensions().fontScale, 2);
  const isCall = entry.kind === 'call';
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.marker, { height: titleHeight }]}>
          {isCall ? (
            <Icon icon={Phone} size={16} />
          ) : (
            <View style={[styles.ring, isCurrent && styles.currentRing]} />
          )}
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText
          variant="rowTitle"
          color={entry.kind === 'undoneMove' ? 'neutral' : 'text'}
          style={entry.kind === 'undoneMove' && styles.undoneTitle}
        >
          {entry.title}
        </AppText>
        <AppText variant="caption" color="neutral">
          {joinDetails(formatDate(entry.date), entry.details)}
        </AppText>
        {!!entry.note && (
          <AppText variant="label" numberOfLines={isCall ? 4 : undefined} style={styles.note}>
            {entry.note}
          </AppText>
        )}
      </View>
    </>
  );
  return isCall ? (
    <Touchable onPress={() => onOpenCall(entry.id)} style={styles.row}>
      {content}
      <View style={[styles.marker, { height: titleHeight }]}>
        <Icon icon={ChevronRight} size={20} />
      </View>
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
};

type TimelineProps = Pick<TimelineRowProps, 'onOpenCall'> & {
  /** Oldest first. The card shows the newest first. */
  entries: TimelineEntry[];
};

export const Timeline = ({ entries, onOpenCall }: TimelineProps) => {
  const styles = useStyles();
  const newestFirst = [...entries].reverse();
  const currentEntry = newestFirst.find(({ kind }) => kind === 'move' || kind === 'creation');
  return (
    <Card style={styles.card}>
      {newestFirst.map((entry, index) => (
        <TimelineRow
          key={entry.id}
          entry={entry}
          isCurrent={entry === currentEntry}
          isLast={index === entries.length - 1}
          onOpenCall={onOpenCall}
        />
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, paddingHorizontal: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: 16, alignItems: 'center' },
  marker: { justifyContent: 'center' },
  ring: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.outline,
    opacity: 0.55,
  },
  currentRing: { borderColor: colors.accent, opacity: 1 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.lg },
  undoneTitle: { textDecorationLine: 'line-through' },
  note: { marginTop: spacing.xs },
}));
