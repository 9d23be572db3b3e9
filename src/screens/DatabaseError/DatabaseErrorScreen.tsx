import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';
import { describeError } from '../../domain/errors';
import { useStartup } from '../../hooks/useStartup';

export function DatabaseErrorScreen(): ReactElement {
  const { error, retryStartup } = useStartup();
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={retryStartup} />}>
      <TabHeader title="Retrace">
        <SosButton />
      </TabHeader>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconBadge icon="database-alert-outline" tone="gold" size={96} />}
          title="Your tracks did not open"
          message={describeError(error)}
        >
          <Banner
            tone="success"
            icon="shield-check-outline"
            title="Nothing was deleted or changed"
            message="Keep the app installed: removing it erases your tracks. SOS still works."
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
