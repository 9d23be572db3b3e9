import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ContactReminder } from '../../components/ContactReminder';
import type { IconName } from '../../components/Icon';
import { LocationBanner } from '../../components/LocationBanner';
import { ScreenFooter } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ActivityType } from '../../domain/model';
import type { RecordingMode } from '../../domain/recording/RecordingPlan';
import { type LocationAccess, useWatchedFix } from '../../hooks/useLocationAccess';
import { useStartRecording } from '../../hooks/useRecorder';
import { useSetupPreferences } from '../../hooks/useSetupPreferences';
import { useTrack } from '../../hooks/useTracks';
import { SPACING } from '../../theme/tokens';
import { FreeSetup } from './FreeSetup';
import { GpsBadge } from './GpsBadge';
import { NavigateSetup } from './NavigateSetup';
import { TrackPicker } from './TrackPicker';

const MODE_OPTIONS = [
  { value: 'free', label: 'Free recording' },
  { value: 'race', label: 'Race a track' },
] as const;

const START_BUTTONS: Record<RecordingMode, { label: string; icon: IconName }> = {
  free: { label: 'Start', icon: 'play' },
  race: { label: 'Start race', icon: 'flag-checkered' },
  navigate: { label: 'Start navigation', icon: 'compass-outline' },
};

interface SetupFormProps {
  initialMode: RecordingMode;
  initialTrackId: string | null;
  access: LocationAccess;
  onOpenSettings: () => void;
}

export function SetupForm({
  initialMode,
  initialTrackId,
  access,
  onOpenSettings,
}: SetupFormProps): ReactElement {
  const [mode, setMode] = useState(initialMode);
  const [chosenType, setChosenType] = useState<ActivityType | null>(null);
  const [trackId, setTrackId] = useState(initialTrackId);
  const [isReversed, setIsReversed] = useState(false);
  const preferences = useSetupPreferences();
  const starting = useStartRecording();
  const fix = useWatchedFix(access === 'ready');
  const track = useTrack(mode === 'free' ? null : trackId).data ?? null;
  const activityType = track?.activityType ?? chosenType ?? preferences.lastActivityType;

  function startActivity(): void {
    preferences.rememberStart(activityType);
    starting.mutate({ activityType, mode, trackId: track?.id ?? null, isReversed });
  }

  const header = (
    <View style={styles.header}>
      {mode !== 'navigate' && (
        <SegmentedControl label="Mode" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      <LocationBanner access={access} onOpenSettings={onOpenSettings} />
      {preferences.showsBatteryTip && (
        <Banner
          tone="gold"
          icon="battery-alert-variant-outline"
          title="Avoid gaps in your route"
          message="Android may hold back GPS while the screen is off. Set battery use for Retrace to “Unrestricted”."
          action={{ label: 'Settings', onPress: preferences.openBatterySettings }}
        />
      )}
      <ContactReminder />
    </View>
  );

  return (
    <>
      {mode === 'free' && (
        <FreeSetup header={header} fix={fix} activityType={activityType} onChange={setChosenType} />
      )}
      {mode === 'race' && (
        <TrackPicker
          header={header}
          fix={fix}
          firstTrackId={initialTrackId}
          selectedId={trackId}
          onSelect={setTrackId}
        />
      )}
      {mode === 'navigate' && track && (
        <NavigateSetup
          header={header}
          fix={fix}
          track={track}
          isReversed={isReversed}
          onChange={setIsReversed}
        />
      )}
      <ScreenFooter>
        <ErrorBanner title="Not started" error={starting.error} />
        {access === 'ready' && <GpsBadge fix={fix} />}
        <Button
          {...START_BUTTONS[mode]}
          isDisabled={access !== 'ready' || (mode !== 'free' && track === null)}
          isBusy={starting.isPending}
          onPress={startActivity}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
