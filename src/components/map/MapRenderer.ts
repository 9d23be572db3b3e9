import type { ComponentType, ReactElement } from 'react';

import type { Camera, Viewport } from './camera';
import type { MapViewProps } from './MapViewProps';
import type { WorldPoint } from './projection';
import type { MapScene } from './useMapScene';

/** The props of the grid and of a tile map. */
export interface MapRendererProps {
  content: MapViewProps;
  scene: MapScene;
  viewport: Viewport;
  camera: Camera;
  /** While true, the renderer's gestures move its camera and `camera` only reports them. */
  isUserControlled: boolean;
  onUserMove: (camera: Camera) => void;
}

export interface TileMapProps extends MapRendererProps {
  styleKey: string;
  isStyleLoaded: boolean;
  onStyleLoad: () => void;
  onStyleError: () => void;
}

export interface MarkerAnchorProps {
  point: WorldPoint;
  /** The part of the marker that lies on `point`. Default: `center`. */
  alignment?: 'center' | 'bottom';
  children: ReactElement;
}

/** A renderer's components that hold a marker at a world point. */
export interface MarkerAnchors {
  Fixed: ComponentType<MarkerAnchorProps>;
  /** Animates between successive points. */
  Moving: ComponentType<MarkerAnchorProps>;
}
