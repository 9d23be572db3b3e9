import { type ReactElement, useMemo } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { describeTrack } from '../../domain/describeTrack';
import type { Fix, TrackSummary } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { useTrackRoute } from '../../hooks/useTracks';
import { MapPreview } from './MapPreview';

const DIRECTION_OPTIONS = [
  { value: 'forward', label: 'Start to finish' },
  { value: 'reverse', label: 'In reverse' },
] as const;

interface NavigateSetupProps {
  header: ReactElement;
  fix: Fix | null;
  track: TrackSummary;
  isReversed: boolean;
  onChange: (isReversed: boolean) => void;
}

export function NavigateSetup({
  header,
  fix,
  track,
  isReversed,
  onChange,
}: NavigateSetupProps): ReactElement {
  const units = useUnits();
  const forwardRoute = useTrackRoute(track).data;
  const route = useMemo(
    () => (isReversed ? forwardRoute?.slice().reverse() : forwardRoute),
    [forwardRoute, isReversed],
  );
  const start = track.outline[isReversed ? track.outline.length - 1 : 0];
  return (
    <ScreenScrollView hasFooter>
      {header}
      <Card isList>
        <ListRow
          leading={<RouteThumbnail outline={track.outline} size={60} />}
          title={track.name}
          subtitle={describeTrack(track, units, fix, start)}
        />
      </Card>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={isReversed ? 'reverse' : 'forward'}
        onChange={(direction) => onChange(direction === 'reverse')}
      />
      <MapPreview fix={fix} route={route} />
    </ScreenScrollView>
  );
}
