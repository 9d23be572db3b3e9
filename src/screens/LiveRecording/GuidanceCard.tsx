import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { formatBearing } from '../../domain/compass';
import { formatDistance, formatProximity, joinMeasure, keepTogether } from '../../domain/format';
import type { Guidance } from '../../domain/race/RouteGuide';
import type { Compass } from '../../hooks/useCompass';
import { useUnits } from '../../hooks/useSettings';
import { HeadlineCard } from './HeadlineCard';

interface GuidanceCardProps {
  guidance: Guidance;
  compass: Compass;
  /** True when the guidance leads to the start: before a race, or back along the trail. */
  leadsToStart: boolean;
}

export function GuidanceCard({ guidance, compass, leadsToStart }: GuidanceCardProps): ReactElement {
  const units = useUnits();
  const { arrowDeg, turnLabel } = compass;
  const arrowStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${arrowDeg.get()}deg` }] }));
  const bearing = formatBearing(guidance.bearingDeg);

  if (guidance.isFinished) {
    return (
      <HeadlineCard
        title={leadsToStart ? 'Back at the start' : 'Finish reached'}
        subtitle="Tap Stop to save"
        symbol={<Icon name="flag-checkered" color="onTone" size={24} />}
        symbolColor="success"
      />
    );
  }

  const arrow = (
    <Animated.View role="img" aria-label="Compass arrow" style={arrowStyle}>
      <Icon name="navigation" color="card" size={26} />
    </Animated.View>
  );
  if (guidance.offRouteM !== null) {
    return (
      <HeadlineCard
        title={`Off route · ${keepTogether(formatProximity(guidance.offRouteM, units))}`}
        subtitle={`Head ${bearing}`}
        symbol={arrow}
        symbolColor="gold"
        backgroundColor="goldTint"
      />
    );
  }
  const remaining = joinMeasure(formatDistance(guidance.remainingM, units));
  return (
    <HeadlineCard
      title={turnLabel ?? 'Follow the arrow'}
      subtitle={`${bearing} · ${keepTogether(`${remaining} to ${leadsToStart ? 'start' : 'go'}`)}`}
      symbol={arrow}
      symbolColor="text"
    />
  );
}
