import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { formatDuration } from '../../../domain/format';
import { describeIneligibility } from '../../../domain/race/eligibility';
import { useUnits } from '../../../hooks/useSettings';
import type { TrackOption } from '../../../services/recorder/savePreview';
import { describeMargin } from '../describeMargin';
import { NewBestCard } from './NewBestCard';

/** How the session compares with the best time of the track that it is saved on. */
export function ResultCard({ option: { track, result } }: { option: TrackOption }): ReactElement {
  const units = useUnits();
  const margin = describeMargin(result.marginS);
  if (result.isNewBest) {
    const time = formatDuration(result.movingTimeS);
    return <NewBestCard message={`${time} on ${track.name}, ${margin.toLowerCase()}`} />;
  }
  return (
    <>
      <AppText variant="heading" role="heading" numberOfLines={2}>
        {track.name}
      </AppText>
      {result.attempt.isEligibleForBest ? (
        <Banner
          tone="ghost"
          icon="flag-checkered"
          title={margin}
          message={`Your best stays ${formatDuration(track.bestTimeS ?? 0)}.`}
        />
      ) : (
        <Banner
          tone="gold"
          icon="trophy-outline"
          title="Not counted for your best time"
          message={`${describeIneligibility(result.attempt, units)} You can still save the session.`}
        />
      )}
    </>
  );
}
