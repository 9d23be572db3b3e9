import '@rnmapbox/maps/setup-jest';

import { MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createLinePath } from '../../../dev/simulation/paths';
import { createRoute, getEastCoordinate } from '../../../dev/testing/mapFixtures';
import type { MapViewProps } from '../../components/map/MapViewProps';
import { STYLE_TIMEOUT_MS } from '../../components/map/useStyleStatus';
import { createMapboxMapView } from './createMapboxMapView';

const ROUTE = createRoute(createLinePath(3000));
const { EventTypes, setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
// Both native modules define these events, but the library's mock omits them.
Object.assign(EventTypes, { CameraChanged: 'camerachanged', MapLoadingError: 'maploadingerror' });

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const getShape = (id: string) =>
  screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === id)!.props.shape;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderMap(props: Partial<MapViewProps> = {}, accessToken = 'pk.test') {
  const Map = createMapboxMapView(accessToken);
  const createElement = (changes?: Partial<MapViewProps>) => (
    <Map camera="fit" units="metric" mapStyle="standard" route={ROUTE} {...props} {...changes} />
  );
  await renderAsync(createElement());
  return (changes: Partial<MapViewProps>) => screen.rerenderAsync(createElement(changes));
}

/** The library mounts its native map after the first layout. */
async function loadStyle() {
  const layout = { width: 390, height: 390 };
  const [container] = screen.UNSAFE_getByType(MapView).children;
  await act(async () => fireEvent(container as never, 'layout', { nativeEvent: { layout } }));
  await act(async () => getMapProps().onDidFinishLoadingStyle());
}

function createMapState(zoom: number, isGestureActive: boolean) {
  return { properties: { center: [10.98, 47.42], zoom }, gestures: { isGestureActive } };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('startup', () => {
  test('shows the grid with a note and never calls Mapbox without a token', async () => {
    await renderMap({}, '');
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  test('creates no map and sets no telemetry until the token is set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => {}));
    await renderMap();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test('turns telemetry off', async () => {
    await renderMap();
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

describe('fallback', () => {
  test('shows the grid without a note while the style loads', async () => {
    await renderMap();
    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
    expect(screen.queryByText('Map unavailable')).toBeNull();
  });

  test('shows the note when the style is slow and no error is reported', async () => {
    await renderMap();
    await advanceTime(STYLE_TIMEOUT_MS);
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  test('shows the note at once when the style is refused', async () => {
    await renderMap();
    await act(async () => getMapProps().onMapLoadingError());
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  test('replaces the grid when a slow style loads', async () => {
    await renderMap();
    await advanceTime(STYLE_TIMEOUT_MS);
    await loadStyle();
    expect(screen.queryByTestId('grid-map')).toBeNull();
    expect(screen.getByLabelText('Route start')).toBeOnTheScreen();
  });

  test('ignores a tile error after the style has loaded', async () => {
    await renderMap();
    await loadStyle();
    await act(async () => getMapProps().onMapLoadingError());
    expect(screen.queryByText('Map unavailable')).toBeNull();
  });

  test('shows the grid again while a new style loads', async () => {
    const rerender = await renderMap();
    await loadStyle();
    await rerender({ mapStyle: 'terrain' });
    expect(getMapProps().styleURL).toBe('mapbox://styles/mapbox/outdoors-v12');
    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
  });
});

describe('content', () => {
  test('keeps the logo and the attribution above the bottom inset', async () => {
    await renderMap({ insets: { top: 0, bottom: 200 } });
    expect(getMapProps().logoPosition.bottom).toBeGreaterThan(200);
    expect(getMapProps().attributionPosition.bottom).toBeGreaterThan(200);
  });

  test('sends no line for a route of one point', async () => {
    await renderMap({ route: ROUTE.slice(0, 1) });
    await loadStyle();
    expect(getShape('retrace-route').features).toEqual([]);
  });

  test('continues the longitude across the antimeridian', async () => {
    const route = [179.99, -179.99].map((lon) => ({ lat: 70, lon, ele: null, segmentIndex: 0 }));
    await renderMap({ route });
    await loadStyle();
    expect(getShape('retrace-route').features[0].geometry.coordinates).toEqual([
      [179.99, 70],
      [180.01, 70],
    ]);
  });

  test('does not send the route or the older trail again after a fix', async () => {
    const chunks = [ROUTE];
    const rerender = await renderMap({ trail: { chunks, tail: ROUTE.slice(0, 1) } });
    await loadStyle();
    const [route, trail] = [getShape('retrace-route'), getShape('retrace-trail')];
    await rerender({ trail: { chunks, tail: ROUTE.slice(0, 2) } });
    expect(getShape('retrace-route')).toBe(route);
    expect(getShape('retrace-trail')).toBe(trail);
  });

  test('moves the ghost through the positions between two updates', async () => {
    const rerender = await renderMap({ route: undefined, ghost: getEastCoordinate(0) });
    await loadStyle();
    await rerender({ ghost: getEastCoordinate(10) });
    await advanceTime(500);
    const [lon] = screen.UNSAFE_getByType(MarkerView).props.coordinate;
    expect(lon).toBeGreaterThan(getEastCoordinate(3).lon);
    expect(lon).toBeLessThan(getEastCoordinate(7).lon);
  });
});

describe('gestures', () => {
  test('reads a long press as longitude first', async () => {
    const onLongPress = jest.fn();
    await renderMap({ onLongPress });
    getMapProps().onLongPress({ geometry: { coordinates: [181, 47] } });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 47, lon: -179 });
  });

  test('offers to recenter after the user moves the map', async () => {
    await renderMap();
    await loadStyle();
    await act(async () => getMapProps().onCameraChanged(createMapState(15, true)));
    expect(screen.getByLabelText('Recenter map')).toBeOnTheScreen();
  });

  test('does not take its own camera animation for a gesture', async () => {
    await renderMap();
    await loadStyle();
    await act(async () => getMapProps().onCameraChanged(createMapState(15, false)));
    expect(screen.queryByLabelText('Recenter map')).toBeNull();
  });
});
