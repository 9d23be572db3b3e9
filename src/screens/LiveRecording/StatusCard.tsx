import type { ReactElement } from 'react';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { Icon } from '../../components/Icon';
import { formatAccuracy } from '../../domain/format';
import { useUnits } from '../../hooks/useSettings';
import type { RecordingView } from '../../services/recorder/RecordingView';
import type { LiveStatus } from './getLiveStatus';
import { HeadlineCard } from './HeadlineCard';

interface StatusCardProps {
  recording: RecordingView;
  status: LiveStatus | null;
}

export function StatusCard({ recording, status }: StatusCardProps): ReactElement {
  const units = useUnits();
  if (status) {
    return (
      <HeadlineCard
        title={status.title}
        subtitle={status.hint}
        symbol={<Icon name={status.icon} color="onTone" size={24} />}
        symbolColor="gold"
        backgroundColor="goldTint"
      />
    );
  }
  const { label, icon } = ACTIVITY_APPEARANCE[recording.plan.activityType];
  return (
    <HeadlineCard
      title="Recording"
      subtitle={`${label} · GPS${recording.latestFix ? formatAccuracy(recording.latestFix, units) : ''}`}
      symbol={<Icon name={icon} color="onTone" size={24} />}
      symbolColor="primary"
    />
  );
}
