import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Figure } from '../../components/Figure';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import type { RestoreResult } from '../../services/transfer/LibraryMerger';
import { RADIUS, SPACING, type Tone } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

interface OutcomeHeaderProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

export function OutcomeHeader({
  title,
  message,
  icon = 'check-bold',
  tone = 'success',
}: OutcomeHeaderProps): ReactElement {
  return (
    <View aria-live="polite" style={useStyles().header}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </View>
  );
}

/** The share sheet does not report whether the file was saved, so this does not claim it. */
export function BackupOutcome({ fileName }: { fileName: string }): ReactElement {
  return (
    <OutcomeHeader
      icon="tray-arrow-up"
      tone="ghost"
      title="Check that it arrived"
      message={`Look for ${fileName} where you sent it. If you closed the share sheet, create the backup again.`}
    />
  );
}

function describeRestore({ keptCount, areSettingsApplied }: RestoreResult): string {
  if (areSettingsApplied) return 'Your settings are back too.';
  return keptCount > 0
    ? 'Your settings and what was already on this phone stayed as they were.'
    : 'Your settings stayed as they were.';
}

export function RestoreOutcome({ result }: { result: RestoreResult }): ReactElement {
  const styles = useStyles();
  const { track, session, waypoint } = result.addedCounts;
  if (track + session + waypoint === 0 && !result.areSettingsApplied && !result.isContactApplied) {
    return (
      <OutcomeHeader
        title="Nothing to restore"
        message="Everything in this backup is already on this phone."
      />
    );
  }
  return (
    <>
      <OutcomeHeader title="Backup restored" message={describeRestore(result)} />
      <View style={styles.figures}>
        <Figure label="Tracks" measure={`+${track}`} isCentered />
        <Figure label="Sessions" measure={`+${session}`} isCentered />
        <Figure label="Waypoints" measure={`+${waypoint}`} isCentered />
      </View>
      {result.isContactApplied && (
        <Banner
          tone="gold"
          icon="shield-account-outline"
          title="Check your emergency contact"
          message="A backup has no phone number. Enter it again at the top of Settings."
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
