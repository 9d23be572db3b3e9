import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MapViewContext } from './components/map/AppMap';
import type { MapViewComponent } from './components/map/MapViewProps';
import { createQueryClient } from './hooks/createQueryClient';
import { useRecordingEffects } from './hooks/useRecorder';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { EmergencyHost } from './screens/Emergency/EmergencyHost';
import { RenderErrorScreen } from './screens/RenderError/RenderErrorScreen';
import type { Services } from './services/createServices';
import { useTheme } from './theme/useTheme';

interface AppProps {
  /** Created by the entry point, because the recorder also runs while nothing is rendered. */
  services: Services;
  MapView: MapViewComponent;
}

export function App({ services, MapView }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const mapContext = useMemo(() => ({ MapView }), [MapView]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <MapViewContext value={mapContext}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="auto" />
              <AppContent />
            </QueryClientProvider>
          </MapViewContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const { isDark, colors } = useTheme();
  const { isSettled, error } = useStartup();
  useRecordingEffects();
  if (!isSettled) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.card },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <RootNavigator isDatabaseAvailable={error === null} />
        </ErrorBoundary>
        <EmergencyHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
