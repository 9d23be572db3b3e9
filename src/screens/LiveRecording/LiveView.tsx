import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WaypointSheet } from '../../components/WaypointSheet';
import { getLiveTimes } from '../../domain/recording/liveTimes';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { useTickingClock } from '../../hooks/useTickingClock';
import type { WaypointTarget } from '../../hooks/useWaypoints';
import type { RecordingView } from '../../services/recorder/RecordingView';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { ApproachPanel } from './ApproachPanel';
import { LiveControls } from './LiveControls';
import { LiveFigures } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { LiveOverlay } from './LiveOverlay';
import { RaceCard } from './RaceCard';
import { RecoverySheet } from './RecoverySheet';
import { createSaveTextStore } from './SaveSheet/SaveForm';
import { SaveSheet } from './SaveSheet/SaveSheet';

/** Below this height the panel shrinks, so that the map keeps its room. */
const MIN_REGULAR_HEIGHT = 720;

interface LiveViewProps {
  recording: RecordingView;
  onLeave: () => void;
  onSaved: (sessionId: string) => void;
}

export function LiveView({ recording, onLeave, onSaved }: LiveViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nowMs = useTickingClock();
  const controls = useRecorderControls();
  const [isCompact, setIsCompact] = useState(false);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [waypointTarget, setWaypointTarget] = useState<WaypointTarget | null>(null);
  const [stop, setStop] = useState<{ resumesOnClose: boolean } | null>(null);
  // Kept here so that "Keep going" does not lose what was typed.
  const [saveTextStore] = useState(createSaveTextStore);

  const { session, target, latestFix, isRecovered } = recording;
  const times = session && getLiveTimes(session, session.isPaused, nowMs + session.clockOffsetMs);

  function openSaveSheet(): void {
    setStop({ resumesOnClose: isRecovered || !session?.isPaused });
    controls.pauseRecording();
  }

  function closeSaveSheet(): void {
    if (stop?.resumesOnClose) controls.resumeRecording();
    setStop(null);
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
    >
      <View style={styles.map}>
        <LiveMap
          recording={recording}
          elapsedS={times?.elapsedS ?? 0}
          topInset={overlayHeight}
          onWaypointPress={setWaypointTarget}
        />
        <LiveOverlay
          recording={recording}
          nowMs={nowMs}
          onLeave={onLeave}
          onHeight={setOverlayHeight}
        />
      </View>
      <View
        style={[
          styles.panel,
          isCompact && styles.compactPanel,
          { paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        {session && times ? (
          <>
            {target?.isRace && !session.backtrackRoute && (
              <RaceCard race={session.race} ghost={target.ghost} isCompact={isCompact} />
            )}
            <LiveFigures
              session={session}
              times={times}
              eleM={latestFix?.ele ?? null}
              isCompact={isCompact}
            />
            <LiveControls
              isPaused={session.isPaused}
              isCompact={isCompact}
              onAddWaypoint={
                latestFix &&
                (() => setWaypointTarget({ owner: { sessionId: session.id }, position: latestFix }))
              }
              onStop={openSaveSheet}
            />
          </>
        ) : (
          <ApproachPanel recording={recording} onCancelled={onLeave} />
        )}
      </View>
      {waypointTarget && (
        <WaypointSheet target={waypointTarget} onClose={() => setWaypointTarget(null)} />
      )}
      {session && isRecovered && !stop && (
        <RecoverySheet
          stats={session.stats}
          activityType={recording.plan.activityType}
          onContinue={controls.resumeRecording}
          onSave={openSaveSheet}
        />
      )}
      {session && stop && (
        <SaveSheet
          session={session}
          textStore={saveTextStore}
          onKeepGoing={closeSaveSheet}
          onSaved={onSaved}
          onDiscarded={onLeave}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.gridBackground },
  map: { flex: 1, marginBottom: -RADIUS.sheet },
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  compactPanel: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
