import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';
import { useStartImport } from '../../hooks/useImport';
import { useIsRecording } from '../../hooks/useRecorder';
import { useTrackList } from '../../hooks/useTracks';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { RaceIllustration } from './RaceIllustration';
import { TrackList } from './TrackList';

export function TracksScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const trackQuery = useTrackList();
  const isRecording = useIsRecording();
  const startImport = useStartImport();
  const openSetup = (): void => navigation.navigate('RecordingSetup');

  function renderContent(): ReactElement {
    if (trackQuery.data === undefined) return <QueryFallback query={trackQuery} />;
    if (trackQuery.data.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            illustration={<RaceIllustration />}
            title="No tracks yet"
            message="Record a route once, then race your own best time on it."
          >
            {!isRecording && <Button label="Start activity" icon="play" onPress={openSetup} />}
            <Button
              label="Import GPX"
              icon="tray-arrow-down"
              variant="secondary"
              onPress={startImport}
            />
          </EmptyState>
        </ScreenScrollView>
      );
    }
    return (
      <>
        <TrackList query={trackQuery} />
        {!isRecording && (
          <Button label="Start" icon="play" onPress={openSetup} style={styles.startButton} />
        )}
      </>
    );
  }

  return (
    <Screen>
      <TabHeader title="Retrace">
        <IconButton label="Import GPX" icon="tray-arrow-down" onPress={startImport} />
        <SosButton />
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  startButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: shadows.floating,
  },
}));
