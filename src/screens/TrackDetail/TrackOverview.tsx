import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RecordingBar } from '../../components/RecordingBar';
import type { RoutePoint, Session, TrackSummary } from '../../domain/model';
import { useIsRecording } from '../../hooks/useRecorder';
import { SIZE, SPACING } from '../../theme/tokens';
import { BestTimeCard } from './BestTimeCard';
import { RouteElevationCard } from './RouteElevationCard';
import { TrackFigures } from './TrackFigures';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 24;

interface TrackOverviewProps {
  track: TrackSummary;
  /** Undefined while it loads. */
  route: readonly RoutePoint[] | undefined;
  sessions: readonly Session[];
}

/** The name, statistics, main actions and chart of a track. */
export function TrackOverview({ track, route, sessions }: TrackOverviewProps): ReactElement {
  const navigation = useNavigation();
  const isRecording = useIsRecording();
  const hasElevation = route?.some(({ ele }) => ele !== null) ?? true;

  function openSetup(mode: 'race' | 'navigate'): void {
    navigation.navigate('RecordingSetup', { mode, trackId: track.id });
  }

  return (
    <View style={styles.overview}>
      <AppText variant={track.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
        {track.name}
      </AppText>
      <TrackFigures track={track} hasElevation={hasElevation} />
      {isRecording ? (
        <RecordingBar style={styles.recordingBar} />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Race this track"
            icon="flag-checkered"
            onPress={() => openSetup('race')}
            style={styles.raceButton}
          />
          <Button
            label="Navigate"
            icon="compass-outline"
            variant="secondary"
            onPress={() => openSetup('navigate')}
            style={styles.navigateButton}
          />
        </View>
      )}
      {sessions.length === 0 ? (
        route && <RouteElevationCard route={route} />
      ) : (
        <BestTimeCard
          sessions={sessions}
          onSessionPress={({ id }) => navigation.navigate('SessionDetail', { sessionId: id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  recordingBar: { minHeight: SIZE.button },
  raceButton: { flexGrow: 2 },
  navigateButton: { flexGrow: 1 },
});
