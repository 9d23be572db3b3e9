import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';

export function AboutCard(): ReactElement {
  const { appVersion } = useServices().adapters.system;
  const version = (
    <AppText variant="label" color="muted">
      Version {appVersion}
    </AppText>
  );
  return (
    <Card title="About Retrace" accessory={version}>
      <AppText color="muted">
        There is no account and no analytics. Apart from what you share yourself, two things leave
        your phone:
      </AppText>
      <View>
        <ListRow
          title="Map requests"
          subtitle="Mapbox receives requests for the map tiles you look at."
          leading={<IconBadge icon="map-outline" />}
        />
        <ListRow
          title="Your phone’s own backup"
          subtitle="If it is on, it includes your tracks and settings."
          leading={<IconBadge icon="cloud-outline" />}
        />
      </View>
    </Card>
  );
}
