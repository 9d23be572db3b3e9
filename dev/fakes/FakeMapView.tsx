import { type ReactElement, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { GridMap } from '../../src/components/map/grid/GridMap';
import type { TileMapProps } from '../../src/components/map/MapRenderer';
import type { MapViewProps } from '../../src/components/map/MapViewProps';
import { MapWithFallback, type TileSource } from '../../src/components/map/MapWithFallback';

export const fakeMapStore = create<{ isFailing: boolean }>(() => ({ isFailing: false }));

function WorkingTileMap(props: TileMapProps): ReactElement | null {
  const { isStyleLoaded, onStyleLoad } = props;
  useLayoutEffect(onStyleLoad, [onStyleLoad]);
  return isStyleLoaded ? <GridMap {...props} /> : null;
}

function FailingTileMap({ onStyleError }: TileMapProps): null {
  useLayoutEffect(onStyleError, [onStyleError]);
  return null;
}

const WORKING_SOURCE: TileSource = { TileMap: WorkingTileMap, styleKey: 'working', logoHeight: 0 };
const FAILING_SOURCE: TileSource = { TileMap: FailingTileMap, styleKey: 'failing', logoHeight: 0 };

/** Shows the grid as its tile map. It fails through the same fallback as Mapbox. */
export function FakeMapView(content: MapViewProps): ReactElement {
  const { isFailing } = fakeMapStore();
  return (
    <MapWithFallback content={content} tileSource={isFailing ? FAILING_SOURCE : WORKING_SOURCE} />
  );
}
