import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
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
import type { ActivityType, Session } from '../../domain/model';
import { UNIT_SETS } from '../../domain/units';
import type { DiagramData } from '../../services/library/diagramData';
import { useUnits } from '../../hooks/useSettings';
import { SplitHeader, SplitRow } from './SplitRow';

/** A half marathon fits without a press. */
const FIRST_PAGE_ROW_COUNT = 22;
const PAGE_ROW_COUNT = 100;
/** These athletes think in speed, and the others in pace. */
const SPEED_ACTIVITIES: readonly ActivityType[] = ['cycle', 'ski'];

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
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  if (splits.length === 0) return null;

  const showsSpeed = SPEED_ACTIVITIES.includes(session.activityType);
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
      <View style={styles.table}>
        <SplitHeader
          name={distanceUnit.symbol}
          rate={`${showsSpeed ? 'Speed' : 'Pace'} ${formatRate(0, units).unit}`}
          climb={elevation.length > 0 ? `Climb ${lengthUnit.symbol}` : ''}
        />
        {splits.slice(0, rowCount).map(renderRow)}
      </View>
      {splits.length > rowCount && (
        <Button
          label="Show more splits"
          variant="secondary"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
});
