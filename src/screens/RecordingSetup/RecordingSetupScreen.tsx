import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useIsRecording } from '../../hooks/useRecorder';
import type { ScreenProps } from '../../navigation/routes';
import { PermissionNotice } from './PermissionNotice';
import { SetupForm } from './SetupForm';

export function RecordingSetupScreen({
  navigation,
  route,
}: ScreenProps<'RecordingSetup'>): ReactElement {
  const { access, openSettings } = useLocationAccess();
  const isRecording = useIsRecording();
  const isFocused = useIsFocused();

  useEffect(() => {
    // `replace` acts on the topmost screen.
    if (isRecording && isFocused) navigation.replace('LiveRecording');
  }, [isRecording, isFocused, navigation]);

  return (
    <Screen>
      <StackHeader
        title={route.params?.mode === 'navigate' ? 'Navigate' : 'New activity'}
        isDismissible
      >
        <SosButton />
      </StackHeader>
      {access === 'denied' || access === 'approximate' ? (
        <PermissionNotice access={access} onOpenSettings={openSettings} />
      ) : (
        <SetupForm
          initialMode={route.params?.mode ?? 'free'}
          initialTrackId={route.params?.trackId ?? null}
          access={access}
          onOpenSettings={openSettings}
        />
      )}
    </Screen>
  );
}
