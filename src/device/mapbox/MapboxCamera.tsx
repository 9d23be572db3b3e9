import { Camera } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '../../components/map/camera';
import type { TileMapProps } from '../../components/map/MapRenderer';
import { MOVE_DURATION_MS } from '../../components/map/useAnimatedPoint';
import { toPosition } from './geoJson';

/** Applies the shared camera, except while the user moves the Mapbox map itself. */
export function MapboxCamera(props: TileMapProps): ReactElement {
  const { x, y, zoom } = props.camera;
  const { top, bottom } = props.viewport.insets;
  const cameraRef = useRef<Camera>(null);
  const stop = useMemo(
    () => ({
      centerCoordinate: toPosition({ x, y }),
      zoomLevel: zoom,
      padding: { paddingTop: top, paddingBottom: bottom, paddingLeft: 0, paddingRight: 0 },
    }),
    [x, y, zoom, top, bottom],
  );
  const [initialStop] = useState(stop);
  const isFree = props.isStyleLoaded && props.isUserControlled;
  const isAnimated = props.isStyleLoaded && props.content.camera === 'follow';

  useEffect(() => {
    if (isFree) return;
    cameraRef.current?.setCamera({
      ...stop,
      animationMode: isAnimated ? 'linearTo' : 'none',
      animationDuration: isAnimated ? MOVE_DURATION_MS : 0,
    });
  }, [stop, isFree, isAnimated]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={initialStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
