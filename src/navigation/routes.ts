import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Tracks: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DatabaseError: undefined;
  RecordingSetup: { mode: 'race' | 'navigate'; trackId: string } | undefined;
  LiveRecording: undefined;
  TrackDetail: { trackId: string };
  SessionDetail: { sessionId: string };
  SessionTrim: { sessionId: string };
  Import: undefined;
  EmergencyContact: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // React Navigation types `useNavigation` through this declaration merge.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
