import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { LocationBanner } from '../../components/LocationBanner';
import { SosButton } from '../../components/SosButton';
import { describeError } from '../../domain/errors';
import { useCompass } from '../../hooks/useCompass';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { useSettings } from '../../hooks/useSettings';
import type { RecordingView } from '../../services/recorder/RecordingView';
import { SPACING } from '../../theme/tokens';
import { getLiveStatus } from './getLiveStatus';
import { GuidanceCard } from './GuidanceCard';
import { StatusCard } from './StatusCard';

interface LiveOverlayProps {
  recording: RecordingView;
  nowMs: number;
  onLeave: () => void;
  /** Reports how much of the map's top the overlay covers. */
  onHeight: (height: number) => void;
}

/** The guidance, the buttons and the warnings that float over the top of the live map. */
export function LiveOverlay({
  recording,
  nowMs,
  onLeave,
  onHeight,
}: LiveOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { sampleIntervalS, voiceCues } = useSettings();
  const controls = useRecorderControls();
  const { access, openSettings } = useLocationAccess();

  const { session, approach, isMuted } = recording;
  const guidance = approach ?? session?.guidance;
  const compass = useCompass(
    guidance && !guidance.isFinished ? guidance.bearingDeg : null,
    session?.courseDeg ?? null,
  );
  const status = getLiveStatus(recording, nowMs, sampleIntervalS);
  const isBacktracking = Boolean(session?.backtrackRoute);

  return (
    <View
      style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <View style={styles.row}>
        {guidance ? (
          <GuidanceCard
            guidance={guidance}
            compass={compass}
            leadsToStart={!session || isBacktracking}
          />
        ) : (
          <StatusCard recording={recording} status={status} />
        )}
        <SosButton />
      </View>
      <View style={styles.row}>
        <IconButton isOnMap label="Minimize" icon="chevron-down" onPress={onLeave} />
        <View style={styles.status}>
          {guidance && status && <Badge label={status.title} icon={status.icon} tone="gold" />}
        </View>
        {voiceCues && (
          <IconButton
            isOnMap
            label={isMuted ? 'Unmute voice cues' : 'Mute voice cues'}
            icon={isMuted ? 'volume-off' : 'volume-high'}
            onPress={() => controls.setMuted(!isMuted)}
          />
        )}
        {session && session.stats.distanceM > 0 && (
          <IconButton
            isOnMap
            label={isBacktracking ? 'End back to start' : 'Back to start'}
            icon="arrow-u-left-top"
            isActive={isBacktracking}
            onPress={() => controls.setBacktracking(!isBacktracking)}
          />
        )}
      </View>
      <LocationBanner access={access} onOpenSettings={openSettings} />
      {session?.writeError ? (
        <Banner
          tone="danger"
          icon="content-save-alert-outline"
          title="Recording, but not yet stored"
          message={`${describeError(session.writeError)} Keep Retrace open until then.`}
          action={{ label: 'Retry', onPress: controls.retryWrite }}
        />
      ) : null}
      {compass.needsCalibration && (
        <Banner
          tone="gold"
          icon="infinity"
          title="Calibrate the compass"
          message="Move your phone in a figure-eight."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  status: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
});
