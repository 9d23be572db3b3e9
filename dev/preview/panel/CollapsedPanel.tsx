import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../../src/components/Button';
import { Touchable } from '../../../src/components/Touchable';
import { RADIUS, SPACING } from '../../../src/theme/tokens';
import { createStyleHook } from '../../../src/theme/useTheme';
import { ControlPanel } from './ControlPanel';
import type { PanelProps } from './PanelProps';

/** A handle in the screen's left margin, where the app has no control, that opens the panel. */
export function CollapsedPanel({ preview }: PanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable
        label="Open preview controls"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Touchable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SafeAreaView style={styles.overlay}>
        <ControlPanel preview={preview} />
        <Button label="Back to the app" onPress={() => setIsOpen(false)} style={styles.button} />
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  handle: { position: 'absolute', left: 0, top: '30%', width: SPACING.md, height: 72 },
  grip: {
    flex: 1,
    width: 6,
    borderTopRightRadius: RADIUS.inner,
    borderBottomRightRadius: RADIUS.inner,
    backgroundColor: colors.muted,
  },
  overlay: { flex: 1, backgroundColor: colors.inset },
  button: { margin: SPACING.md },
}));
