import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import type { AlertLocation, LocationFailure } from '../../domain/emergency/location';
import { useOpenSystemSettings } from '../../hooks/useSystemActions';

const FAILURES = {
  noSignal: { title: 'No GPS signal', settingsPage: null },
  permissionDenied: { title: 'Location is not allowed', settingsPage: 'app' },
  servicesOff: { title: 'Location is turned off', settingsPage: 'location' },
} as const satisfies Record<LocationFailure, unknown>;

/** Says how good the position in the message is, and how to get a better one. */
export function LocationStatus({ location }: { location: AlertLocation }): ReactElement {
  const { status, fix } = location;
  const settings = useOpenSystemSettings();

  if (status === 'current' || status === 'locating') {
    return (
      <View style={styles.badgeRow}>
        {status === 'current' ? (
          <Badge tone="success" icon="crosshairs-gps" label="Position from just now" />
        ) : (
          <Badge tone="gold" icon="crosshairs" label="Finding your position…" />
        )}
      </View>
    );
  }

  const { title, settingsPage } = FAILURES[status];
  const consequence =
    fix === null ? 'Describe where you are instead.' : 'Using your last known position.';
  return (
    <Banner
      tone="gold"
      icon={fix === null ? 'crosshairs-off' : 'history'}
      title={title}
      message={settings.isError ? 'Open your phone’s settings to change this.' : consequence}
      action={
        settingsPage === null
          ? undefined
          : { label: 'Settings', onPress: () => settings.mutate(settingsPage) }
      }
    />
  );
}

const styles = StyleSheet.create({
  badgeRow: { alignItems: 'flex-start' },
});
