import type { ReactElement } from 'react';

import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';
import { AboutCard } from './AboutCard';
import { BackupCard } from './BackupCard';
import { ContactCard } from './ContactCard';
import { MapStyleCard } from './MapStyleCard';
import { ProfileCard } from './ProfileCard';
import { RecordingCard } from './RecordingCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings">
        <SosButton />
      </TabHeader>
      <ScreenScrollView>
        <ContactCard />
        <ProfileCard />
        <RecordingCard />
        <MapStyleCard />
        <BackupCard />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
