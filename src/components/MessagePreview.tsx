import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

/** The capture group makes `split` return the coordinates at the odd indices. */
const COORDINATES_PATTERN = /(-?\d+\.\d{5}, -?\d+\.\d{5})/;

/** Shows the text of an SMS, selectable, with its coordinates large enough to read out. */
export function MessagePreview({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText selectable>
        {message.split(COORDINATES_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} variant="section">
              {part}
            </AppText>
          ),
        )}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
