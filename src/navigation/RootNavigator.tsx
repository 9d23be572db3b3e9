import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DatabaseErrorScreen } from '../screens/DatabaseError/DatabaseErrorScreen';
import { EmergencyContactScreen } from '../screens/EmergencyContact/EmergencyContactScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { LiveRecordingScreen } from '../screens/LiveRecording/LiveRecordingScreen';
import { RecordingSetupScreen } from '../screens/RecordingSetup/RecordingSetupScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { SessionTrimScreen } from '../screens/SessionTrim/SessionTrimScreen';
import { TrackDetailScreen } from '../screens/TrackDetail/TrackDetailScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Only the screen's edge swipes back, because maps and charts take horizontal drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// A native modal would cover the bottom sheets on iOS, so these screens are cards that slide up.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

interface RootNavigatorProps {
  isDatabaseAvailable: boolean;
}

export function RootNavigator({ isDatabaseAvailable }: RootNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {isDatabaseAvailable ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RecordingSetup" component={RecordingSetupScreen} options={SLIDE_UP} />
          <Stack.Screen name="LiveRecording" component={LiveRecordingScreen} options={SLIDE_UP} />
          <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="SessionTrim" component={SessionTrimScreen} options={SLIDE_UP} />
          <Stack.Screen name="Import" component={ImportScreen} options={SLIDE_UP} />
          <Stack.Screen name="EmergencyContact" component={EmergencyContactScreen} />
        </>
      ) : (
        <Stack.Screen name="DatabaseError" component={DatabaseErrorScreen} />
      )}
    </Stack.Navigator>
  );
}
