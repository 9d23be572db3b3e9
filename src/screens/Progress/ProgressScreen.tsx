import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SosButton } from '../../components/SosButton';
import { useRecords } from '../../hooks/useProgress';
import { useIsRecording } from '../../hooks/useRecorder';
import { ProgressIllustration } from './ProgressIllustration';
import { ProgressOverview } from './ProgressOverview';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const recordQuery = useRecords();
  const isRecording = useIsRecording();

  function renderContent(): ReactElement {
    if (!recordQuery.isSuccess) return <QueryFallback query={recordQuery} />;
    if (recordQuery.data.length > 0) return <ProgressOverview activities={recordQuery.data} />;
    return (
      <EmptyState
        illustration={<ProgressIllustration />}
        title="No progress yet"
        message="Save an activity to see your weeks, months and personal records here."
      >
        {!isRecording && (
          <Button
            label="Start activity"
            icon="play"
            onPress={() => navigation.navigate('RecordingSetup')}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title="Progress">
        <SosButton />
      </TabHeader>
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
