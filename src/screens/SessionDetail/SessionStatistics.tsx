import type { ReactElement } from 'react';

import { Divider } from '../../components/Divider';
import {
  formatDistance,
  formatDuration,
  formatLength,
  formatNumber,
  formatPace,
  formatSpeed,
} from '../../domain/format';
import type { Session } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { FigureGrid } from './FigureGrid';

export function SessionStatistics({ session }: { session: Session }): ReactElement {
  const units = useUnits();
  const hasElevation = session.maxEleM !== null;
  const mainFigures = {
    Distance: formatDistance(session.distanceM, units),
    'Moving time': formatDuration(session.movingTimeS),
    Pace: formatPace(session.avgSpeedMps, units),
  };
  const detailFigures = {
    'Avg speed': formatSpeed(session.avgSpeedMps, units),
    'Max speed': formatSpeed(session.maxSpeedMps, units),
    'Elapsed time': formatDuration(session.elapsedTimeS),
    Ascent: formatLength(hasElevation ? session.ascentM : null, units),
    Descent: formatLength(hasElevation ? session.descentM : null, units),
    Calories: { value: formatNumber(session.calories), unit: 'kcal' },
    Lowest: formatLength(session.minEleM, units),
    Highest: formatLength(session.maxEleM, units),
    Paused: formatDuration(Math.max(0, session.elapsedTimeS - session.movingTimeS)),
  };
  return (
    <>
      <FigureGrid measuresByLabel={mainFigures} />
      <Divider />
      <FigureGrid measuresByLabel={detailFigures} size="small" />
    </>
  );
}
