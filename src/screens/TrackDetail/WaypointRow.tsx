import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WAYPOINT_APPEARANCE } from '../../components/appearance';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatLength, joinMeasure } from '../../domain/format';
import type { Waypoint } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { RADIUS } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

/** The sheet shows a longer note in full. */
const MAX_NOTE_LENGTH = 60;

function shortenNote(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_NOTE_LENGTH).join('');
  return characters.length > MAX_NOTE_LENGTH ? `${preview.trimEnd()}…` : preview;
}

interface WaypointRowProps {
  waypoint: Waypoint;
  onPress: (waypoint: Waypoint) => void;
}

export function WaypointRow({ waypoint, onPress }: WaypointRowProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { label, icon, color } = WAYPOINT_APPEARANCE[waypoint.category];

  const details = [label];
  if (waypoint.ele !== null) details.push(joinMeasure(formatLength(waypoint.ele, units)));
  const lines = [details.join(' · ')];
  if (waypoint.note !== '') lines.push(shortenNote(waypoint.note));

  return (
    <ListRow
      label={[waypoint.name, ...details].join(', ')}
      title={waypoint.name}
      subtitle={lines.join('\n')}
      leading={
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      }
      onPress={() => onPress(waypoint)}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  icon: { padding: 9, borderRadius: RADIUS.full, backgroundColor: colors.inset },
}));
