import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { IconBadge } from '../../components/IconBadge';
import { Sheet } from '../../components/Sheet';
import type { RestoreResult } from '../../services/transfer/LibraryMerger';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

function describeResult({ keptCount, areSettingsApplied }: RestoreResult): string {
  if (areSettingsApplied) return 'Your settings are back too.';
  return keptCount > 0
    ? 'Your settings and what was already on this phone stayed as they were.'
    : 'Your settings stayed as they were.';
}

interface RestoreResultSheetProps {
  result: RestoreResult;
  onClose: () => void;
}

export function RestoreResultSheet({ result, onClose }: RestoreResultSheetProps): ReactElement {
  const styles = useStyles();
  const { track, session, waypoint } = result.addedCounts;
  const hasChanges =
    track + session + waypoint > 0 || result.areSettingsApplied || result.isContactApplied;
  return (
    <Sheet onClose={onClose}>
      <View style={styles.summary}>
        <IconBadge icon="check-bold" tone="success" size={64} />
        <AppText variant="heading" role="heading" align="center">
          {hasChanges ? 'Backup restored' : 'Nothing to restore'}
        </AppText>
        <AppText color="muted" align="center">
          {hasChanges
            ? describeResult(result)
            : 'Everything in this backup is already on this phone.'}
        </AppText>
      </View>
      {hasChanges && (
        <View style={styles.figures}>
          <Figure label="Tracks" measure={`+${track}`} isCentered />
          <Figure label="Sessions" measure={`+${session}`} isCentered />
          <Figure label="Waypoints" measure={`+${waypoint}`} isCentered />
        </View>
      )}
      {result.isContactApplied && (
        <Banner
          tone="gold"
          icon="shield-account-outline"
          title="Check your emergency contact"
          message="A backup has no phone number. Enter it again at the top of Settings."
        />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
