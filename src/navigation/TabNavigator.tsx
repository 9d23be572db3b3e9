import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { useOpenedFileImport } from '../hooks/useImport';
import { useIsRecovered } from '../hooks/useRecorder';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TracksScreen } from '../screens/Tracks/TracksScreen';
import type { ScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  useOpenedFileImport();
  const isRecovered = useIsRecovered();
  useEffect(() => {
    if (isRecovered) navigation.navigate('LiveRecording');
  }, [isRecovered, navigation]);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Tracks" component={TracksScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
