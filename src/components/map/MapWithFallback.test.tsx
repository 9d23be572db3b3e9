import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fakeMapStore, FakeMapView } from '../../../dev/fakes/FakeMapView';
import { createLinePath } from '../../../dev/simulation/paths';
import { createRoute, createWaypoint, getEastCoordinate } from '../../../dev/testing/mapFixtures';
import { getDistanceM } from '../../domain/geodesy';
import * as paths from './grid/paths';
import type { MapViewProps } from './MapViewProps';
import { MAX_PIN_COUNT } from './useMapScene';

const ROUTE = createRoute(createLinePath(3000));
const ATHLETE = { ...getEastCoordinate(500), courseDeg: 90 };

function createMap(props: Partial<MapViewProps>) {
  return <FakeMapView camera="fit" units="metric" mapStyle="standard" {...props} />;
}

async function fireGesture(testId: string, events: Parameters<typeof fireGestureHandler>[1]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

const pressRecenter = () => fireEvent.press(screen.getByRole('button', { name: 'Recenter map' }));
const doubleTap = () => fireGesture('map-double-tap', [{ state: State.ACTIVE, x: 195, y: 195 }]);

beforeEach(() => {
  jest.useFakeTimers();
  fakeMapStore.setState({ isFailing: false });
});
afterEach(() => jest.restoreAllMocks());

test('names its markers before the first layout', async () => {
  await renderAsync(createMap({ route: ROUTE, athlete: ATHLETE, ghost: ROUTE[0] }));
  for (const name of ['Your position', 'Ghost', 'Route start', 'Route finish']) {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  }
});

test('shows no scale while it has no content', async () => {
  await renderAsync(createMap({ camera: 'follow' }));
  expect(screen.queryByLabelText(/Map scale/)).toBeNull();
});

test('shows the scale in imperial units', async () => {
  await renderAsync(createMap({ route: ROUTE, units: 'imperial' }));
  expect(screen.getByLabelText('Map scale, 2000 ft')).toBeOnTheScreen();
});

test('reports a pressed waypoint', async () => {
  const waypoint = createWaypoint();
  const onWaypointPress = jest.fn();
  await renderAsync(createMap({ route: ROUTE, waypoints: [waypoint], onWaypointPress }));
  fireEvent.press(screen.getByRole('button', { name: 'Spring, water waypoint' }));
  expect(onWaypointPress).toHaveBeenCalledWith(waypoint);
});

test('shows the nearest of very many waypoints', async () => {
  const waypoints = Array.from({ length: 500 }, (_, index) =>
    createWaypoint({ ...getEastCoordinate(index * 100), id: `${index}`, name: `Post ${index}` }),
  ).reverse();
  await renderAsync(createMap({ route: ROUTE, waypoints }));
  expect(screen.getAllByLabelText(/waypoint$/)).toHaveLength(MAX_PIN_COUNT);
  expect(screen.getByLabelText('Post 15, water waypoint')).toBeOnTheScreen();
});

test('reports the coordinate of a long press, with the insets taken into account', async () => {
  const onLongPress = jest.fn();
  await renderAsync(createMap({ route: ROUTE, insets: { top: 100, bottom: 0 }, onLongPress }));
  await fireGesture('map-long-press', [{ state: State.ACTIVE, x: 36, y: 245 }]);
  expect(getDistanceM(onLongPress.mock.calls[0][0], ROUTE[0])).toBeLessThan(1);
});

test('offers to recenter a fitted map only after a gesture', async () => {
  await renderAsync(createMap({ route: ROUTE }));
  expect(screen.queryByLabelText('Recenter map')).toBeNull();
  await fireGesture('map-pan', [{ translationX: 0 }, { translationX: 80 }]);
  expect(screen.getByLabelText('Recenter map')).toBeOnTheScreen();
});

test('zooms with a pinch', async () => {
  await renderAsync(createMap({ route: ROUTE }));
  await fireGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 4 }, { scale: 4 }]);
  expect(screen.getByLabelText('Map scale, 200 m')).toBeOnTheScreen();
});

test('fits the route again on recenter', async () => {
  await renderAsync(createMap({ route: ROUTE }));
  await doubleTap();
  pressRecenter();
  expect(screen.getByLabelText('Map scale, 500 m')).toBeOnTheScreen();
});

test('keeps the chosen zoom when it resumes following, until a second recenter', async () => {
  await renderAsync(createMap({ camera: 'follow', athlete: ATHLETE }));
  await doubleTap();
  pressRecenter();
  expect(screen.getByLabelText('Map scale, 100 m')).toBeOnTheScreen();
  pressRecenter();
  expect(screen.getByLabelText('Map scale, 200 m')).toBeOnTheScreen();
});

test('redraws only the tail of the trail after a fix', async () => {
  const chunks = [createRoute(createLinePath(490))];
  const createLiveMap = (eastM: number) => {
    const tail = createRoute([490, eastM].map((x) => ({ x, y: 0 })));
    return createMap({ camera: 'follow', route: ROUTE, trail: { chunks, tail } });
  };
  await renderAsync(createLiveMap(500));
  const createSvgPath = jest.spyOn(paths, 'createSvgPath');
  await screen.rerenderAsync(createLiveMap(503));
  expect(createSvgPath).toHaveBeenCalledTimes(1);
});

test('keeps its content and adds a note when the tile map fails', async () => {
  fakeMapStore.setState({ isFailing: true });
  await renderAsync(createMap({ camera: 'follow', athlete: ATHLETE }));
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
});

test('removes the note when the tile map recovers', async () => {
  fakeMapStore.setState({ isFailing: true });
  await renderAsync(createMap({ route: ROUTE }));
  await act(async () => fakeMapStore.setState({ isFailing: false }));
  expect(screen.queryByText('Map unavailable')).toBeNull();
});
