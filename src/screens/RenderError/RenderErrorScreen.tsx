import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';
import { useIsRecording } from '../../hooks/useRecorder';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const isRecording = useIsRecording();
  return (
    <Screen footer={<Button label="Back to Retrace" icon="refresh" onPress={resetErrorBoundary} />}>
      <TabHeader title="Retrace">
        <SosButton />
      </TabHeader>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconBadge icon="image-broken-variant" tone="gold" size={96} />}
          title="This screen stopped working"
          message={isRecording ? 'Your activity is still being recorded.' : 'Your tracks are safe.'}
        />
      </ScreenScrollView>
    </Screen>
  );
}
