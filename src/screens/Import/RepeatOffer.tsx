import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { formatCount } from '../../domain/format';
import { useImportControls, useMergeGroup } from '../../hooks/useImport';
import { useTrack } from '../../hooks/useTracks';
import type { RepeatGroup } from '../../services/library/RepeatService';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const MAX_LISTED_NAME_COUNT = 2;

function listNames({ repeats }: RepeatGroup): string {
  const names = repeats.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = repeats.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(' and ');
}

/** Offers to make the imported tracks of `group` sessions of the track that they repeat. */
export function RepeatOffer({ group }: { group: RepeatGroup }): ReactElement | null {
  const styles = useStyles();
  const controls = useImportControls();
  const merge = useMergeGroup();
  const isTargetDeleted = useTrack(group.target.id).data === null;
  if (isTargetDeleted) return null;

  const { target, repeats } = group;
  const isSingle = repeats.length === 1;
  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <RouteThumbnail outline={target.outline} size={64} />
        <View style={styles.text}>
          <AppText variant="section" role="heading">
            {isSingle
              ? `This looks like ${target.name}. Add it as a session?`
              : `These ${repeats.length} look like ${target.name}. Add them as sessions?`}
          </AppText>
          <AppText variant="label" color="muted" numberOfLines={2}>
            {listNames(group)}
          </AppText>
        </View>
      </View>
      <ErrorBanner title="Nothing was changed" error={merge.error} />
      <View style={styles.buttons}>
        <Button
          label="Keep separate"
          variant="secondary"
          isCompact
          isDisabled={merge.isPending}
          onPress={() => controls.dismissGroup(group)}
          style={styles.button}
        />
        <Button
          label={isSingle ? 'Add as session' : `Add ${repeats.length} sessions`}
          isCompact
          isBusy={merge.isPending}
          onPress={() => merge.mutate(group)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

export function MergedBanner({ group }: { group: RepeatGroup }): ReactElement {
  const title = `Added ${formatCount(group.repeats.length, 'session')} to ${group.target.name}`;
  return <Banner tone="success" icon="check-circle" title={title} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderWidth: 1.5, borderColor: colors.ghost },
  question: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
