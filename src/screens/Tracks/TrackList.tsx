import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { QueryFallback } from '../../components/QueryFallback';
import type { TrackSummary } from '../../domain/model';
import { SIZE, SPACING } from '../../theme/tokens';
import { TrackRow } from './TrackRow';
import { WeekCard } from './WeekCard';

/** In list heights. The next page loads before a fast scroll reaches the end. */
const END_REACHED_THRESHOLD = 2;

function renderTrack({ item }: ListRenderItemInfo<TrackSummary>): ReactElement {
  return <TrackRow track={item} />;
}

function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <WeekCard />
      <AppText variant="section" role="heading">
        Your tracks
      </AppText>
    </View>
  );
}

interface TrackListProps {
  query: UseInfiniteQueryResult<TrackSummary[]>;
}

export function TrackList({ query }: TrackListProps): ReactElement {
  const listRef = useRef<FlashListRef<TrackSummary>>(null);
  useScrollToTop(listRef);
  // Paging during a fetch would cancel the refetch that follows a write.
  const canFetchNextPage = query.hasNextPage && !query.isFetching;
  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={(track) => track.id}
      renderItem={renderTrack}
      ListHeaderComponent={ListHeader}
      ListFooterComponent={query.isError ? <QueryFallback query={query} /> : null}
      onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      // Keeping the position would scroll a newly saved track out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  content: { paddingBottom: SIZE.button + SPACING.xl },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
