import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TOUCH_MARGIN } from '../../src/components/charts/ChartTouchArea';
import { DEFAULT_PLOT_HEIGHT, DEFAULT_PLOT_WIDTH } from '../../src/components/charts/LineChart';
import type { MemoryApp } from '../fakes/createMemoryApp';
import { pressControl, renderApp } from './renderApp';

/** Opens the session of the track "Loop" whose row matches `rowName`. */
export async function openSession(app: MemoryApp, rowName = /^Session, /) {
  await renderApp(app);
  await pressControl(/^Loop/);
  await pressControl(rowName);
  await screen.findByRole('heading', { name: 'Time development' });
}

export async function chooseAction(label: string) {
  await pressControl('More actions');
  await pressControl(label);
}

export function findChart(title: string) {
  return screen.findByRole('img', { name: new RegExp(`^${title}`) });
}

function toTouchX(fraction: number) {
  return TOUCH_MARGIN + fraction * DEFAULT_PLOT_WIDTH;
}

/** Drags across the chart whose touch area is `name`, between two fractions of its width. */
export async function dragAcrossChart(name: string, fromFraction: number, toFraction: number) {
  const end = {
    x: toTouchX(toFraction),
    translationX: toTouchX(toFraction) - toTouchX(fromFraction),
  };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`${name}-drag`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

/** Taps at fractions of a chart's width and height, from its top left corner. */
export async function tapChart(name: string, leftFraction: number, topFraction: number) {
  const position = {
    x: toTouchX(leftFraction),
    y: TOUCH_MARGIN + topFraction * DEFAULT_PLOT_HEIGHT,
  };
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...position }));
  await act(async () => fireGestureHandler(getByGestureTestId(`${name}-tap`), events));
}
