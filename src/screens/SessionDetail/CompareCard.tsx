import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LineSwatch } from '../../components/charts/ChartLegend';
import { DifferenceTable } from '../../components/charts/DifferenceTable';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatSessionLabels } from '../../domain/charts/sessionLabels';
import { computeStatDifferences, type StatKey } from '../../domain/charts/statDifferences';
import type { Session } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { ComparePicker } from './ComparePicker';
import type { SessionProps } from './SessionLoader';

const COMPARED_STATS: readonly StatKey[] = [
  'movingTimeS',
  'elapsedTimeS',
  'distanceM',
  'pace',
  'avgSpeedMps',
  'maxSpeedMps',
  'ascentM',
  'descentM',
  'calories',
];

interface CompareCardProps extends SessionProps {
  otherSessions: readonly Session[];
  compared: Session | null;
  onSelect: (sessionId: string | null) => void;
}

interface ComparisonProps {
  session: Session;
  compared: Session;
  onChangePress: () => void;
}

function Comparison({ session, compared, onChangePress }: ComparisonProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const [ownLabel, comparedLabel] = formatSessionLabels(session, compared, useToday());
  const isSameRoute = session.isEligibleForBest && compared.isEligibleForBest;
  const chips = (
    <View style={styles.chips}>
      <View style={[styles.chip, styles.ownChip]}>
        <LineSwatch color="primary" />
        <AppText variant="labelStrong" color="primary" maxFontSizeMultiplier={1.3}>
          {ownLabel}
        </AppText>
      </View>
      <Touchable
        label={`Compared with ${comparedLabel}, change`}
        onPress={onChangePress}
        style={styles.chipButton}
      >
        <View style={[styles.chip, styles.comparedChip]}>
          <LineSwatch color="ghost" stroke="dashed" />
          <AppText variant="labelStrong" color="ghost" maxFontSizeMultiplier={1.3}>
            {comparedLabel}
          </AppText>
          <Icon name="chevron-down" size={16} color="ghost" />
        </View>
      </Touchable>
    </View>
  );
  return (
    <Card title="Compare" accessory={chips}>
      <DifferenceTable
        rows={computeStatDifferences(session, compared, COMPARED_STATS, units)}
        valueHeading={ownLabel}
        referenceHeading={comparedLabel}
        showsTrend={isSameRoute}
      />
      {!isSameRoute && (
        <AppText variant="label" color="muted">
          These sessions did not both complete the route, so their totals are not like for like.
        </AppText>
      )}
    </Card>
  );
}

/** The Compare button, or the difference table once a session is chosen. */
export function CompareCard({
  session,
  track,
  otherSessions,
  compared,
  onSelect,
}: CompareCardProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);
  if (track.sessionCount < 2) {
    return (
      <AppText variant="label" color="muted" align="center">
        Do this track again to compare two sessions here.
      </AppText>
    );
  }
  return (
    <>
      {compared ? (
        <Comparison session={session} compared={compared} onChangePress={openPicker} />
      ) : (
        <Button label="Compare" icon="compare-horizontal" onPress={openPicker} />
      )}
      {isPicking && (
        <ComparePicker
          sessions={otherSessions}
          bestSessionId={track.bestSessionId}
          selectedId={compared?.id ?? null}
          onSelect={(sessionId) => {
            setIsPicking(false);
            onSelect(sessionId);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chips: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -SPACING.sm },
  chipButton: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
  },
  ownChip: { backgroundColor: colors.primaryTint },
  comparedChip: { backgroundColor: colors.ghostTint },
}));
