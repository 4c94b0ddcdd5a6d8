import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { Action } from './action';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

export type CardSection<Item> = {
  key: string;
  title?: string;
  action?: Action;
  data: readonly Item[];
};

type CardListProps<Item> = {
  /** Sections without data are skipped. */
  sections: CardSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** `joined` and `divided` draw one card per section; `separate` draws one card per item. */
  layout?: 'joined' | 'divided' | 'separate';
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The cell count of the first screen. Count each section's header and empty footer as cells. */
  initialCellCount?: number;
};

/** A virtualized list drawn as cards. */
export const CardList = <Item,>({
  sections,
  getKey,
  renderRow,
  layout = 'joined',
  header,
  emptyState,
  initialCellCount = 10,
}: CardListProps<Item>) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSeparate = layout === 'separate';
  return (
    <SectionList<Item, CardSection<Item>>
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={getKey}
      renderSectionHeader={({ section: { title, action } }) =>
        title ? <SectionHeader title={title} action={action} /> : null
      }
      renderItem={({ item, index, section }) => {
        const isLast = index === section.data.length - 1;
        return (
          <View
            style={[
              styles.row,
              (isSeparate || index === 0) && styles.firstRow,
              (isSeparate || isLast) && styles.lastRow,
              isSeparate && !isLast && styles.separatedRow,
            ]}
          >
            {renderRow(item)}
            {layout === 'divided' && !isLast && <Divider />}
          </View>
        );
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xxl + insets.bottom }]}
      stickySectionHeadersEnabled={false}
      initialNumToRender={initialCellCount}
      // Small batches keep a tap from waiting behind rows that are still off screen.
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={30}
      windowSize={5}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  row: { backgroundColor: colors.card },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: spacing.xs,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: spacing.xs,
  },
  separatedRow: { marginBottom: spacing.md },
}));
