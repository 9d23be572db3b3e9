import { useMemo, useState } from 'react';

import { type Camera, getFitCamera, getFollowZoom, getLineBounds, type Viewport } from './camera';
import type { MapContent } from './MapViewProps';
import { toWorldPoint } from './projection';
import { getWorldLines } from './WorldLine';

const DEFAULT_COORDINATE = { lat: 0, lon: 0 };

interface MapCamera {
  camera: Camera;
  /** True from the user's first gesture until `recenterCamera`. */
  isUserControlled: boolean;
  /** False while the map has nothing to show, and so no true scale. */
  hasContent: boolean;
  setUserCamera: (camera: Camera) => void;
  /** In follow mode, the first call keeps the user's zoom and a second call resets it. */
  recenterCamera: () => void;
}

export function useMapCamera(content: MapContent, viewport: Viewport): MapCamera {
  const { route, backgroundRoute, athlete, trail, waypoints } = content;
  const [userCamera, setUserCamera] = useState<Camera | null>(null);
  const [followZoom, setFollowZoom] = useState<number | null>(null);
  const bounds = useMemo(
    () => getLineBounds([route, backgroundRoute].flatMap((points) => getWorldLines(points ?? []))),
    [route, backgroundRoute],
  );
  const position = athlete ?? trail?.tail.at(-1);

  function getAutomaticCamera(): Camera {
    const isFollowing = content.camera === 'follow' && position !== undefined;
    if (bounds !== null && !isFollowing) return getFitCamera(bounds, viewport);
    const point = toWorldPoint(position ?? waypoints?.[0] ?? DEFAULT_COORDINATE);
    return { ...point, zoom: followZoom ?? getFollowZoom(point, viewport) };
  }

  return {
    camera: userCamera ?? getAutomaticCamera(),
    isUserControlled: userCamera !== null,
    hasContent: bounds !== null || position !== undefined,
    setUserCamera,
    recenterCamera() {
      setFollowZoom(userCamera?.zoom ?? null);
      setUserCamera(null);
    },
  };
}
