import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { Session, TrackSummary, Waypoint } from '../../domain/model';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import {
  createSessionSection,
  createWaypointSection,
  getItemKey,
  type ListItem,
  type RowContent,
} from './listItems';
import { SessionRow } from './SessionRow';
import { WaypointRow } from './WaypointRow';

interface TrackDetailListProps {
  header: ReactElement;
  track: TrackSummary;
  sessions: readonly Session[];
  waypoints: readonly Waypoint[];
  onWaypointPress: (waypoint: Waypoint) => void;
}

/** The sessions and the waypoints of a track, in one virtualized list below `header`. */
export function TrackDetailList({
  header,
  track,
  sessions,
  waypoints,
  onWaypointPress,
}: TrackDetailListProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => [
      ...createSessionSection(sessions, track.bestSessionId, isExpanded),
      ...createWaypointSection(waypoints),
    ],
    [sessions, track.bestSessionId, isExpanded, waypoints],
  );

  function renderRow(row: RowContent): ReactElement {
    switch (row.type) {
      case 'session':
        return <SessionRow session={row.session} track={track} />;
      case 'allSessions':
        return (
          <ListRow
            title={`Show all ${sessions.length} sessions`}
            titleColor="primary"
            trailing={<Icon name="chevron-down" color="primary" size={20} />}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'noSessions':
        return (
          <ListRow
            title="No sessions yet"
            subtitle="Race this track to set your first time."
            leading={<IconBadge icon="timer-outline" />}
          />
        );
      case 'waypoint':
        return <WaypointRow waypoint={row.waypoint} onPress={onWaypointPress} />;
      case 'waypointHint':
        return (
          <ListRow
            title={waypoints.length === 0 ? 'No waypoints yet' : 'Mark another place'}
            subtitle="Touch and hold the map to add one."
            leading={<IconBadge icon="gesture-tap-hold" />}
          />
        );
    }
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.type === 'heading') {
      return (
        <AppText variant="section" role="heading" style={styles.heading}>
          {item.title}
        </AppText>
      );
    }
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        {!item.isFirst && <Divider />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.card,
  },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
