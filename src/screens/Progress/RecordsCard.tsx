import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatShortDate, getStartTime } from '../../domain/dates';
import { isRecent } from '../../domain/progress/recency';
import { formatEffort, type PersonalRecord, RECORD_LABELS } from '../../domain/progress/records';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import type { ActivityRecords } from '../../services/progress/ProgressService';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

function RecordTile({ record }: { record: PersonalRecord }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const today = useToday();
  const title = RECORD_LABELS[record.kind];
  const value = formatEffort(record, units);
  const date = formatShortDate(getStartTime(record), today);
  const isNew = isRecent(record.startedAt, today);
  const activity = ACTIVITY_APPEARANCE[record.activityType].label;
  return (
    <Touchable
      label={`${activity} record, ${title}, ${value}, ${date}, ${record.trackName}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: record.sessionId })}
      style={[styles.tile, isNew && styles.newTile]}
    >
      <View style={styles.titleRow}>
        <AppText variant="labelStrong" color="muted" style={styles.title}>
          {title}
        </AppText>
        {isNew && <Icon name="trophy" size={16} color="gold" />}
      </View>
      <AppText variant="figure" color={isNew ? 'gold' : 'text'}>
        {value}
      </AppText>
      <AppText variant="label" color="muted" numberOfLines={1}>
        {date} · {record.trackName}
      </AppText>
    </Touchable>
  );
}

export function RecordsCard({ activityType, records }: ActivityRecords): ReactElement | null {
  const styles = useStyles();
  if (records.length === 0) return null;
  const { label, icon } = ACTIVITY_APPEARANCE[activityType];
  return (
    <Card title="Personal records" accessory={<Badge label={label} icon={icon} tone="neutral" />}>
      <View style={styles.grid}>
        {records.map((record) => (
          <RecordTile key={record.kind} record={record} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    width: '45%',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  newTile: { backgroundColor: colors.goldTint },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
}));
