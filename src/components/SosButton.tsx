import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export function SosButton(): ReactElement {
  return <IconButton label="SOS" icon="alert-octagon-outline" onPress={() => {}} />;
}
