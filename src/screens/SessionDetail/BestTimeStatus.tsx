import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { formatMargin } from '../../domain/format';
import { describeIneligibility } from '../../domain/race/eligibility';
import type { Profile } from '../../domain/recording/ProfileSample';
import { useAttempt } from '../../hooks/useDiagramData';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';
import type { SessionProps } from './SessionLoader';

function RankBadge({ session, track }: SessionProps): ReactElement {
  if (session.id === track.bestSessionId) {
    return <Badge tone="gold" icon="trophy" label="Best time" />;
  }
  if (!session.isEligibleForBest || track.bestTimeS === null) {
    return <Badge tone="neutral" icon="timer-off-outline" label="Not counted for best time" />;
  }
  const marginS = session.movingTimeS - track.bestTimeS;
  const label = marginS > 0 ? `${formatMargin(marginS)} behind your best` : 'Equals your best';
  return <Badge tone="ghost" icon="timer-outline" label={label} />;
}

interface BestTimeStatusProps extends SessionProps {
  profile: Profile | undefined;
}

/** The kind of session and how it ranks, with the reason when it does not count. */
export function BestTimeStatus({ session, track, profile }: BestTimeStatusProps): ReactElement {
  const units = useUnits();
  const { isEligibleForBest } = session;
  const { data: attempt } = useAttempt(track, session, isEligibleForBest ? undefined : profile);
  const { label, icon } = ACTIVITY_APPEARANCE[session.activityType];
  return (
    <View style={styles.status}>
      <View style={styles.badges}>
        <Badge tone="primary" icon={icon} label={session.isRace ? `${label} · Race` : label} />
        <RankBadge session={session} track={track} />
      </View>
      {!isEligibleForBest && attempt && (
        <AppText variant="label" color="muted">
          {describeIneligibility(attempt.result, units)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
