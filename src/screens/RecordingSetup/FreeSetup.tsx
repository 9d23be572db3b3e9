import type { ReactElement } from 'react';

import { ACTIVITY_OPTIONS } from '../../components/appearance';
import { ScreenScrollView } from '../../components/Screen';
import { TilePicker } from '../../components/TilePicker';
import type { ActivityType, Fix } from '../../domain/model';
import { MapPreview } from './MapPreview';

interface FreeSetupProps {
  header: ReactElement;
  fix: Fix | null;
  activityType: ActivityType;
  onChange: (activityType: ActivityType) => void;
}

export function FreeSetup({ header, fix, activityType, onChange }: FreeSetupProps): ReactElement {
  return (
    <ScreenScrollView hasFooter>
      {header}
      <TilePicker
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={activityType}
        onChange={onChange}
      />
      <MapPreview fix={fix} />
    </ScreenScrollView>
  );
}
