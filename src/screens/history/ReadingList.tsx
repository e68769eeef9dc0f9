import { FlashList } from '@shopify/flash-list';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '../../components/common/CardSegment';
import { Text } from '../../components/common/Text';
import type { Metric, Reading } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useReadingDeletion } from '../../hooks/useReadingDeletion';
import type { HistoryItem } from '../../store/selectors/history';
import { SPACING } from '../../theme/layout';

import { ReadingRow } from './ReadingRow';

interface ReadingListProps {
  ref: Ref<FlashListRef<HistoryItem>>;
  metric: Metric;
  items: readonly HistoryItem[];
  header: ReactElement;
  onEdit: (reading: Reading) => void;
}

function getItemKey(item: HistoryItem): string {
  return typeof item === 'string' ? item : item.id;
}

/** Readings in one card per day, below a header that scrolls with them. */
export function ReadingList({
  ref,
  metric,
  items,
  header,
  onEdit,
}: ReadingListProps): ReactElement {
  const { formatDayHeading } = useFormatter();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const deleteReading = useReadingDeletion(metric);

  function renderItem({ item, index }: ListRenderItemInfo<HistoryItem>): ReactElement {
    const isHeading = typeof item === 'string';
    return (
      <CardSegment isFirst={isHeading} isLast={typeof items[index + 1] !== 'object'}>
        {isHeading ? (
          <Text variant="captionStrong" tone="secondary" role="heading" style={styles.heading}>
            {formatDayHeading(item, today)}
          </Text>
        ) : (
          <ReadingRow metric={metric} reading={item} onEdit={onEdit} onDelete={deleteReading} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => typeof item}
      ListHeaderComponent={header}
      // The default would hold an old row in view and scroll the chart away on a new period.
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
