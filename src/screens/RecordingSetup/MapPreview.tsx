import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMap } from '../../components/map/AppMap';
import type { Fix, RoutePoint } from '../../domain/model';
import { RADIUS } from '../../theme/tokens';

interface MapPreviewProps {
  fix: Fix | null;
  route?: readonly RoutePoint[];
}

/** Fills the space that the form leaves with the athlete's position and the route to follow. */
export function MapPreview({ fix, route }: MapPreviewProps): ReactElement {
  return (
    <View style={styles.frame}>
      <AppMap
        camera={route ? 'fit' : 'follow'}
        route={route}
        routeRole="target"
        athlete={fix && { lat: fix.lat, lon: fix.lon, courseDeg: null }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 160, borderRadius: RADIUS.card, overflow: 'hidden' },
});
