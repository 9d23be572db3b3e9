import type { ReactElement } from 'react';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { ScreenScrollView } from '../../components/Screen';
import { TilePicker } from '../../components/TilePicker';
import { ACTIVITY_TYPES, type ActivityType, type Fix } from '../../domain/model';
import { MapPreview } from './MapPreview';

const ACTIVITY_OPTIONS = ACTIVITY_TYPES.map((value) => ({ value, ...ACTIVITY_APPEARANCE[value] }));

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
