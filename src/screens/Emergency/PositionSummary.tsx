import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type AlertLocation, formatFixAge } from '../../domain/emergency/location';
import { formatCoordinates } from '../../domain/emergency/message';
import { formatLength } from '../../domain/format';
import { useUnits } from '../../hooks/useSettings';

/** The coordinates of an alert, large enough to read out. */
export function PositionSummary({ location }: { location: AlertLocation }): ReactElement {
  const { status, fix, now } = location;
  const units = useUnits();
  if (fix === null) {
    const text = status === 'locating' ? 'No position yet' : 'No position available';
    return <AppText variant="section">{text}</AppText>;
  }

  const heading =
    status === 'current' ? 'Your position' : `Last known position, ${formatFixAge(fix, now)}`;
  const accuracy = formatLength(fix.accuracyM, units);
  return (
    <View>
      <AppText variant="figure" selectable>
        {formatCoordinates(fix)}
      </AppText>
      <AppText variant="label" color="muted">
        {heading}
        {fix.accuracyM !== null && ` · ±${accuracy.value}\u00A0${accuracy.unit}`}
      </AppText>
    </View>
  );
}
