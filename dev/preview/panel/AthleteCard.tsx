import type { ReactElement } from 'react';

import { AppText } from '../../../src/components/AppText';
import { Card } from '../../../src/components/Card';
import { formatDistance, joinMeasure } from '../../../src/domain/format';
import type { Athlete } from '../Athlete';
import { ChoiceRow, ToggleRow } from './ControlRows';
import type { PanelProps } from './PanelProps';
import { RoutePicker } from './RoutePicker';
import { usePolledValue } from './usePolledValue';

const PACES_MIN_PER_KM = [2, 4, 5, 6, 8, 12];
const PACE_OPTIONS = [
  ['Usual', null] as const,
  ...PACES_MIN_PER_KM.map((pace) => [`${pace}:00`, 1000 / (pace * 60)] as const),
];
const RATE_OPTIONS = [1, 5, 20, 60, 300].map((rate) => [`${rate}×`, rate] as const);

function describeProgress({ route, progress, lengthM }: Athlete): string {
  const distance = formatDistance(progress.distanceM, 'metric').value;
  const length = joinMeasure(formatDistance(lengthM, 'metric'));
  return `${route.name}: ${distance} of ${length}${route.offsetsMs ? ', at the file’s pace' : ''}`;
}

function AthleteStatus({ preview }: PanelProps): ReactElement {
  const text = usePolledValue(() => describeProgress(preview.simulator.athlete));
  return (
    <AppText variant="label" color="muted" numberOfLines={2}>
      {text}
    </AppText>
  );
}

export function AthleteCard({ preview }: PanelProps): ReactElement {
  const store = preview.simulator.controls;
  return (
    <Card title="Athlete" accessory={<AthleteStatus preview={preview} />}>
      <RoutePicker preview={preview} />
      <ChoiceRow store={store} label="Pace /km" name="speedMps" options={PACE_OPTIONS} />
      <ChoiceRow store={store} label="Playback" name="playbackRate" options={RATE_OPTIONS} />
      <ToggleRow
        store={store}
        label="Behavior"
        toggles={[
          ['Stand still', 'isStopped'],
          ['Leave the route', 'isOffRoute'],
          ['Turn back', 'isTurnedBack'],
          ['Repeat the route', 'isRepeating'],
          ['Follow raced track', 'isFollowingTrack'],
        ]}
      />
    </Card>
  );
}
