import { type ReactElement, Suspense, use, useLayoutEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ActivityIndicator, Platform, Text, useWindowDimensions, View } from 'react-native';

import { App } from '../../src/App';
import { RADIUS, SPACING } from '../../src/theme/tokens';
import { createStyleHook, useTheme } from '../../src/theme/useTheme';
import { FakeMapView } from '../fakes/FakeMapView';
import { showPhoneFrame } from './browser';
import type { Preview } from './launchPreview';
import { CollapsedPanel } from './panel/CollapsedPanel';
import { ControlPanel } from './panel/ControlPanel';

const PHONE = { width: 390, height: 844, radius: RADIUS.card };
const MAX_PHONE_WIDTH = 500;
const PANEL_WIDTH = 440;
const PANEL_GAP = SPACING.xl;

interface PreviewRootProps {
  launch: Promise<Preview>;
}

/** The app with its control panel: in a frame in a large browser window, and otherwise full size. */
export function PreviewRoot({ launch }: PreviewRootProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const hasFrame = Platform.OS === 'web' && width > MAX_PHONE_WIDTH;
  const isPanelDocked = hasFrame && width >= PHONE.width + PANEL_WIDTH + 3 * PANEL_GAP;

  useLayoutEffect(() => {
    if (!hasFrame) return;
    return showPhoneFrame({
      ...PHONE,
      marginRight: isPanelDocked ? PANEL_WIDTH + PANEL_GAP : 0,
      backdropColor: colors.inset,
    });
  }, [hasFrame, isPanelDocked, colors]);

  const spinner = (
    <View style={styles.status}>
      <ActivityIndicator color={colors.primary} />
      <Text style={styles.statusText}>Preparing the library</Text>
    </View>
  );
  return (
    <ErrorBoundary FallbackComponent={LaunchError}>
      <Suspense fallback={spinner}>
        <LaunchedPreview launch={launch} hasFrame={hasFrame} isPanelDocked={isPanelDocked} />
      </Suspense>
    </ErrorBoundary>
  );
}

interface LaunchedPreviewProps extends PreviewRootProps {
  hasFrame: boolean;
  isPanelDocked: boolean;
}

function LaunchedPreview({ launch, hasFrame, isPanelDocked }: LaunchedPreviewProps): ReactElement {
  const styles = useStyles();
  const preview = use(launch);
  return (
    <>
      <View testID="phone" style={[styles.phone, hasFrame && styles.framedPhone]}>
        <App services={preview.services} MapView={FakeMapView} />
        {preview.hasControlPanel && !isPanelDocked && <CollapsedPanel preview={preview} />}
      </View>
      {preview.hasControlPanel && isPanelDocked && (
        <View style={styles.dock}>
          <ControlPanel preview={preview} />
        </View>
      )}
    </>
  );
}

function LaunchError({ error }: FallbackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <Text style={styles.statusText}>The preview failed. Close its other tabs and reload.</Text>
      <Text style={styles.statusText}>{String(error)}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  phone: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  framedPhone: { borderRadius: PHONE.radius },
  dock: {
    position: 'absolute',
    top: -SPACING.xl,
    bottom: -SPACING.xl,
    left: PHONE.width + PANEL_GAP,
    width: PANEL_WIDTH,
  },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  statusText: { color: colors.muted, textAlign: 'center' },
}));
