import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatDuration, formatMargin, formatSigned } from '../../domain/format';
import type { Ghost } from '../../domain/race/ghost';
import type { RaceResult, RaceStatus } from '../../domain/race/raceStatus';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { describeMargin } from './describeMargin';
import { RaceProgressBar } from './RaceProgressBar';

interface RaceHeadline {
  tone: Tone;
  /** The large figure, if there is one, and the words after it. */
  value: string | null;
  caption: string;
  details: string[];
}

function getFinishHeadline(result: RaceResult): RaceHeadline {
  const value = formatDuration(result.movingTimeS);
  if (!result.attempt.isEligibleForBest) {
    return { tone: 'neutral', value, caption: 'finished', details: ['Not counted'] };
  }
  const details = [describeMargin(result.marginS)];
  if (result.isNewBest) return { tone: 'gold', value, caption: 'New best!', details };
  return { tone: 'neutral', value, caption: 'finished', details };
}

function getHeadline(race: RaceStatus | null, ghost: Ghost | null): RaceHeadline {
  if (race?.result) return getFinishHeadline(race.result);
  if (ghost === null) {
    return {
      tone: 'ghost',
      value: null,
      caption: 'Set your first time',
      details: ['No ghost yet'],
    };
  }
  const timeDeltaS = Math.round(race?.comparison?.timeDeltaS ?? 0);
  const value = formatSigned(timeDeltaS, formatMargin);
  const details = [
    `${race?.comparison?.hasGhostFinished ? 'Ghost finished in' : 'Best'} ${formatDuration(ghost.movingTimeS)}`,
    `On pace for ${formatDuration(race?.comparison?.projectedTimeS ?? ghost.movingTimeS)}`,
  ];
  if (timeDeltaS > 0) return { tone: 'success', value, caption: 'ahead', details };
  if (timeDeltaS < 0) return { tone: 'primary', value, caption: 'behind', details };
  return { tone: 'ghost', value, caption: 'level', details };
}

interface RaceCardProps {
  /** Null before the first point. */
  race: RaceStatus | null;
  ghost: Ghost | null;
  isCompact: boolean;
}

export function RaceCard({ race, ghost, isCompact }: RaceCardProps): ReactElement {
  const { colors } = useTheme();
  const { tone, value, caption, details } = getHeadline(race, ghost);
  const { solid, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.card, isCompact && styles.compact, { backgroundColor: colors[tint] }]}>
      <View style={styles.row}>
        <View accessible aria-label={[value, caption].join(' ').trim()} style={styles.headline}>
          {value !== null && (
            <AppText variant={isCompact ? 'title' : 'display'} color={solid}>
              {value}
            </AppText>
          )}
          <AppText variant="section" color={solid} maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        </View>
        <View style={styles.details}>
          {details.map((detail, index) => (
            <AppText
              key={index}
              variant="label"
              color="muted"
              align="right"
              maxFontSizeMultiplier={1.3}
            >
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      <RaceProgressBar race={race} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.card },
  compact: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  // Beside a time of several hours in large text, the details move to their own line.
  details: { flexGrow: 1, flexBasis: 80 },
});
