import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { OptionRow } from '../../components/OptionRow';
import { QueryFallback } from '../../components/QueryFallback';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { ScreenScrollView } from '../../components/Screen';
import { describeTrack } from '../../domain/describeTrack';
import type { Fix } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { useTrack, useTrackList } from '../../hooks/useTracks';
import { SPACING } from '../../theme/tokens';

interface TrackPickerProps {
  header: ReactElement;
  fix: Fix | null;
  /** The track that the athlete came from. It is listed first. */
  firstTrackId: string | null;
  selectedId: string | null;
  onSelect: (trackId: string) => void;
}

/** Lists the tracks nearest first. The order is set by the first fix, so that rows stay in place. */
export function TrackPicker({
  header,
  fix,
  firstTrackId,
  selectedId,
  onSelect,
}: TrackPickerProps): ReactElement {
  const units = useUnits();
  const [origin, setOrigin] = useState(fix);
  if (origin === null && fix !== null && selectedId === firstTrackId) setOrigin(fix);
  const list = useTrackList(origin);
  const firstTrack = useTrack(firstTrackId).data;

  if (!list.data?.length) {
    return (
      <ScreenScrollView hasFooter>
        {header}
        {list.data ? (
          <EmptyState
            illustration={<IconBadge icon="ghost" tone="ghost" size={96} />}
            title="No tracks to race yet"
            message="Record or import a route first. Your best time on it becomes the ghost to beat."
          />
        ) : (
          <QueryFallback query={list} />
        )}
      </ScreenScrollView>
    );
  }

  const otherTracks = list.data.filter(({ id }) => id !== firstTrackId);
  return (
    <FlashList
      data={firstTrack ? [firstTrack, ...otherTracks] : otherTracks}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => list.hasNextPage && void list.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item: track }) => (
        <View style={styles.row}>
          <OptionRow
            title={track.name}
            subtitle={describeTrack(track, units, fix)}
            leading={<RouteThumbnail outline={track.outline} size={56} />}
            trailing={<Icon name={ACTIVITY_APPEARANCE[track.activityType].icon} color="muted" />}
            isSelected={track.id === selectedId}
            onPress={() => onSelect(track.id)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { marginBottom: SPACING.md },
  row: { paddingBottom: SPACING.sm },
});
