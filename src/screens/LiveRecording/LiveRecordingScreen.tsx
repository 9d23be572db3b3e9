import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useRecording } from '../../hooks/useRecorder';
import type { ScreenProps } from '../../navigation/routes';
import { LiveView } from './LiveView';

export function LiveRecordingScreen({ navigation }: ScreenProps<'LiveRecording'>): ReactElement {
  const recording = useRecording();
  // The recording ends a moment before `onSaved` or `onLeave` removes this screen.
  if (recording === null) return <Screen>{null}</Screen>;
  return (
    <LiveView
      recording={recording}
      onLeave={() => navigation.goBack()}
      onSaved={(sessionId) => navigation.replace('SessionDetail', { sessionId })}
    />
  );
}
