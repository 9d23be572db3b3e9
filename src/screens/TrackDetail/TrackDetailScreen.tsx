import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTrack } from '../../hooks/useTracks';
import type { ScreenProps } from '../../navigation/routes';
import { TrackDetail } from './TrackDetail';

export function TrackDetailScreen({ route, navigation }: ScreenProps<'TrackDetail'>): ReactElement {
  const trackQuery = useTrack(route.params.trackId);
  if (trackQuery.data) return <TrackDetail key={trackQuery.data.id} track={trackQuery.data} />;
  return (
    <Screen>
      <StackHeader title="Track" />
      <ScreenScrollView>
        {trackQuery.data === null ? (
          <EmptyState
            illustration={<IconBadge icon="map-marker-off-outline" size={72} />}
            title="This track is gone"
            message="It was deleted, or merged into another track."
          >
            <Button
              label="Show my tracks"
              variant="secondary"
              onPress={() => navigation.popTo('Tabs', { screen: 'Tracks' })}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={trackQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
