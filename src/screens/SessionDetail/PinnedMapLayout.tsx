import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '../../components/Screen';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

/** In less room than this, as above a keyboard on a small phone, the map gives way. */
const MIN_HEIGHT_WITH_MAP = 380;

interface PinnedMapLayoutProps {
  map: ReactNode;
  children: ReactNode;
}

/** A map that stays in view above a scrolling column of cards. */
export function PinnedMapLayout({ map, children }: PinnedMapLayoutProps): ReactElement {
  const styles = useStyles();
  const [isBelowMinHeight, setIsBelowMinHeight] = useState(false);
  return (
    <View
      style={styles.layout}
      onLayout={({ nativeEvent }) =>
        setIsBelowMinHeight(nativeEvent.layout.height < MIN_HEIGHT_WITH_MAP)
      }
    >
      <View style={[styles.map, isBelowMinHeight && styles.hidden]}>{map}</View>
      <ScreenScrollView style={styles.layout} keyboardDismissMode="interactive">
        {children}
      </ScreenScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  layout: { flex: 1 },
  map: {
    height: '29%',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.gridBackground,
  },
  hidden: { display: 'none' },
}));
