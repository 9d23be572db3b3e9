import { type ReactElement, useMemo } from 'react';

import { AppText } from '../../components/AppText';
import { isMeasuredBySpeed } from '../../components/appearance';
import { Card } from '../../components/Card';
import { PagedRows } from '../../components/PagedRows';
import {
  computeSplits,
  findFastestSplit,
  getSplitClimbM,
  getSplitSpeedMps,
  type Split,
} from '../../domain/charts/splits';
import {
  formatDistance,
  formatDuration,
  formatLength,
  formatPace,
  formatSigned,
  formatSpeed,
  joinMeasure,
} from '../../domain/format';
import type { Session } from '../../domain/model';
import { UNIT_SETS } from '../../domain/units';
import type { DiagramData } from '../../services/library/diagramData';
import { useUnits } from '../../hooks/useSettings';
import { SplitHeader, SplitRow } from './SplitRow';

/** A half marathon fits without a press. */
const INITIAL_ROW_COUNT = 22;

interface SplitsCardProps {
  session: Session;
  data: DiagramData;
}

export function SplitsCard({ session, data }: SplitsCardProps): ReactElement | null {
  const units = useUnits();
  const { distance: distanceUnit, length: lengthUnit } = UNIT_SETS[units];
  const { profile, elevation } = data;
  const splits = useMemo(
    () => computeSplits(profile, distanceUnit.sizeSi),
    [profile, distanceUnit],
  );
  if (splits.length === 0) return null;

  const showsSpeed = isMeasuredBySpeed(session.activityType);
  const formatRate = showsSpeed ? formatSpeed : formatPace;
  const fastest = findFastestSplit(splits);
  const fullBarSpeedMps = getSplitSpeedMps(fastest ?? splits[0]);

  function renderRow(split: Split): ReactElement {
    const speedMps = getSplitSpeedMps(split);
    const rate = formatRate(speedMps, units);
    const time = formatDuration(split.movingTimeS);
    const distance = formatDistance(split.distanceM, units);
    const climbM = getSplitClimbM(split, elevation);
    const climb =
      climbM === null
        ? formatLength(null, units).value
        : formatSigned(climbM, (lengthM) => formatLength(lengthM, units).value);

    const nameParts = [
      split.isPartial ? `Last ${joinMeasure(distance)}` : `${distanceUnit.symbol} ${split.number}`,
      time,
      joinMeasure(rate),
    ];
    if (climbM !== null) nameParts.push(`${climb} ${lengthUnit.symbol}`);
    if (split === fastest) nameParts.push('fastest');
    return (
      <SplitRow
        key={split.number}
        name={split.isPartial ? distance.value : String(split.number)}
        rate={rate.value}
        climb={elevation.length > 0 ? climb : ''}
        accessibleName={nameParts.join(', ')}
        fraction={speedMps < fullBarSpeedMps ? speedMps / fullBarSpeedMps : 1}
        isFastest={split === fastest}
        partialLabel={split.isPartial ? `Partial · ${time}` : undefined}
      />
    );
  }

  return (
    <Card
      title="Splits"
      accessory={
        fastest && (
          <AppText variant="label" color="muted">
            {`Fastest: ${distanceUnit.symbol} ${fastest.number}`}
          </AppText>
        )
      }
    >
      <SplitHeader
        name={distanceUnit.symbol}
        rate={`${showsSpeed ? 'Speed' : 'Pace'} ${formatRate(0, units).unit}`}
        climb={elevation.length > 0 ? `Climb ${lengthUnit.symbol}` : ''}
      />
      <PagedRows
        items={splits}
        initialRowCount={INITIAL_ROW_COUNT}
        moreLabel="Show more splits"
        renderRow={renderRow}
      />
    </Card>
  );
}
