import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '../theme/fonts';
import { useServices } from './useServices';

interface Startup {
  /** True once the fonts and the database have each loaded or failed. */
  isSettled: boolean;
  /** Why the database did not open. */
  error: Error | null;
  retryStartup: () => void;
}

export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data, refetch } = useQuery({
    queryKey: ['startup'],
    // The failure is data, so that the error screen stays mounted during a retry.
    queryFn: () =>
      services.start().then(
        () => ({ error: null }),
        (error: Error) => ({ error }),
      ),
    staleTime: 'static',
  });
  const isSettled = (areFontsLoaded || fontError !== null) && data !== undefined;

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return { isSettled, error: data?.error ?? null, retryStartup: () => void refetch() };
}
