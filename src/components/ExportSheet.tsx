import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createGpxFileName } from '../domain/gpx/buildGpx';
import type { Session, TrackSummary } from '../domain/model';
import { useExportTrack } from '../hooks/useExport';
import { useTrackSessions } from '../hooks/useSessions';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { QueryFallback } from './QueryFallback';
import { RouteThumbnail } from './RouteThumbnail';
import { SessionPicker } from './SessionPicker';
import { Sheet } from './Sheet';

const INITIAL_ROW_COUNT = 3;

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
  const exportTrack = useExportTrack(track);
  const preselectedId = sessionId ?? track.bestSessionId;
  const [selectedId, setSelectedId] = useState(preselectedId);

  const options = [
    ...sessions.filter(({ id }) => id === preselectedId),
    ...sessions.filter(({ id }) => id !== preselectedId),
  ];
  const selected = options.find(({ id }) => id === selectedId) ?? options.at(0) ?? null;

  return (
    <>
      {options.length > 1 && (
        <SessionPicker
          sessions={options}
          initialRowCount={INITIAL_ROW_COUNT}
          bestSessionId={track.bestSessionId}
          selectedId={selected?.id ?? null}
          onSelect={setSelectedId}
        />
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
  file: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
