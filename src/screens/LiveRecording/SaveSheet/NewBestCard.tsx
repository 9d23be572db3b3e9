import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { CELEBRATION_COLORS, RADIUS, SPACING } from '../../../theme/tokens';

/** The trophy grows once the sheet has opened. */
const TROPHY_DELAY_MS = 200;

export function NewBestCard({ message }: { message: string }): ReactElement {
  const scale = useSharedValue(0.4);
  useEffect(() => {
    scale.set(withDelay(TROPHY_DELAY_MS, withSpring(1, { duration: 500, dampingRatio: 0.45 })));
  }, [scale]);
  const trophyStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <LinearGradient
      colors={CELEBRATION_COLORS.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Animated.View style={trophyStyle}>
        <MaterialCommunityIcons
          name="trophy"
          size={48}
          color={CELEBRATION_COLORS.trophy}
          aria-hidden
        />
      </Animated.View>
      <AppText variant="title" role="heading" align="center" style={styles.text}>
        New best!
      </AppText>
      <AppText align="center" style={styles.text}>
        {message}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, padding: SPACING.lg, borderRadius: RADIUS.card },
  text: { alignSelf: 'stretch', color: CELEBRATION_COLORS.text },
});
