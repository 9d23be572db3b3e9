import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';

export function TracksScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Retrace">
        <SosButton />
      </TabHeader>
    </Screen>
  );
}
