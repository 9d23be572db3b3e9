import { createContext, type ReactElement, use } from 'react';

import { useSettings } from '../../hooks/useSettings';
import type { MapContent, MapViewComponent } from './MapViewProps';

/** Holds the map implementation that the entry point passed to `App`. */
export const MapViewContext = createContext<{ MapView: MapViewComponent } | null>(null);

/** The map that screens use. It fills its parent, in the style and units of Settings. */
export function AppMap(content: MapContent): ReactElement {
  const context = use(MapViewContext);
  const { mapStyle, units } = useSettings();
  if (context === null) throw new Error('AppMap requires a MapViewContext provider.');
  return <context.MapView {...content} mapStyle={mapStyle} units={units} />;
}
