import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatDateTime, getStartTime } from '../domain/dates';
import { formatDistance, formatDuration, joinMeasure } from '../domain/format';
import { createGpxFileName } from '../domain/gpx/buildGpx';
import type { Session, TrackSummary } from '../domain/model';
import { useExportTrack } from '../hooks/useExport';
import { useTrackSessions } from '../hooks/useSessions';
import { useUnits } from '../hooks/useSettings';
import { useToday } from '../hooks/useToday';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Badge } from './Badge';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { OptionRow } from './OptionRow';
import { QueryFallback } from './QueryFallback';
import { RouteThumbnail } from './RouteThumbnail';
import { Sheet } from './Sheet';

const FIRST_PAGE_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface ExportSheetProps {
  track: TrackSummary;
  /** The session to preselect. Defaults to the best one. */
  sessionId?: string;
  onClose: () => void;
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const query = useTrackSessions(props.track.id);
  return (
    <Sheet title="Export GPX" onClose={props.onClose}>
      {query.data ? (
        <ExportForm {...props} sessions={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}

function ExportForm({
  track,
  sessionId,
  sessions,
  onClose,
}: ExportSheetProps & { sessions: Session[] }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const today = useToday();
  const exportTrack = useExportTrack(track);
  const preselectedId = sessionId ?? track.bestSessionId;
  const [selectedId, setSelectedId] = useState(preselectedId);
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);

  const options = [
    ...sessions.filter(({ id }) => id === preselectedId),
    ...sessions.filter(({ id }) => id !== preselectedId),
  ];
  const selected = options.find(({ id }) => id === selectedId) ?? options.at(0) ?? null;

  function renderOption(session: Session): ReactElement {
    const distance = joinMeasure(formatDistance(session.distanceM, units));
    return (
      <OptionRow
        key={session.id}
        title={formatDateTime(getStartTime(session), today)}
        subtitle={`${formatDuration(session.movingTimeS)} · ${distance}`}
        trailing={
          session.id === track.bestSessionId && <Badge tone="gold" icon="trophy" label="Best" />
        }
        isSelected={session === selected}
        onPress={() => setSelectedId(session.id)}
      />
    );
  }

  return (
    <>
      {options.length > 1 && (
        <View role="radiogroup" aria-label="Session" style={styles.options}>
          {options.slice(0, rowCount).map(renderOption)}
          {options.length > rowCount && (
            <Button
              label="Show more sessions"
              variant="plain"
              isCompact
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </View>
      )}
      <View style={styles.file}>
        <ListRow
          title={createGpxFileName(track, selected)}
          subtitle={
            selected
              ? 'Every point with its time, your note and the waypoints'
              : 'The route and its waypoints, without times'
          }
          leading={<RouteThumbnail outline={track.outline} size={52} />}
        />
      </View>
      <ErrorBanner title="Not exported" error={exportTrack.error} />
      <Button
        label="Share GPX file"
        icon="tray-arrow-up"
        isBusy={exportTrack.isPending}
        onPress={() => exportTrack.mutate(selected, { onSuccess: onClose })}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { gap: SPACING.sm },
  file: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
