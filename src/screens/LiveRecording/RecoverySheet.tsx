import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { ActivityType, SessionStats } from '../../domain/model';
import { SummaryFigures } from './SummaryFigures';

interface RecoverySheetProps {
  stats: SessionStats;
  activityType: ActivityType;
  onContinue: () => void;
  onSave: () => void;
}

/** Offers to continue or save the session that an earlier launch left unsaved. */
export function RecoverySheet({
  stats,
  activityType,
  onContinue,
  onSave,
}: RecoverySheetProps): ReactElement {
  return (
    <Sheet ignoresBackdropPress title="Your activity is safe" onClose={onContinue}>
      <AppText color="muted">
        Retrace was closed while recording. Pick up where you left off, or save what you have.
      </AppText>
      <SummaryFigures stats={stats} activityType={activityType} />
      <Button label="Continue" icon="play" onPress={onContinue} />
      <Button label="Finish and save" icon="check" variant="secondary" onPress={onSave} />
    </Sheet>
  );
}
