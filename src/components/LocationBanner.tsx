import type { ReactElement } from 'react';

import type { LocationAccess } from '../hooks/useLocationAccess';
import { Banner } from './Banner';

const BANNER_TEXTS: Partial<Record<LocationAccess, { title: string; actionLabel: string }>> = {
  off: { title: 'Location is turned off', actionLabel: 'Turn on' },
  denied: { title: 'Location is not allowed', actionLabel: 'Settings' },
  approximate: { title: 'Precise location is off', actionLabel: 'Settings' },
};

interface LocationBannerProps {
  access: LocationAccess;
  onOpenSettings: () => void;
}

/** Renders nothing while location is available. */
export function LocationBanner({
  access,
  onOpenSettings,
}: LocationBannerProps): ReactElement | null {
  const texts = BANNER_TEXTS[access];
  if (texts === undefined) return null;
  return (
    <Banner
      tone="gold"
      icon="map-marker-off"
      title={texts.title}
      message="Retrace needs it to record your route."
      action={{ label: texts.actionLabel, onPress: onOpenSettings }}
    />
  );
}
