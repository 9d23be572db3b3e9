import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { DiscardChangesDialog } from './ConfirmDialog';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title?: string;
  /** Called after a swipe down, a tap outside or the back button. The caller then unmounts. */
  onClose: () => void;
  /** Asks before closing, and turns off the swipe. */
  hasUnsavedInput?: boolean;
  /** Keeps the sheet open on a tap outside, where a stray tap would be costly. */
  ignoresBackdropPress?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It fits its content and scrolls. */
export function Sheet(props: SheetProps): ReactElement | null {
  // Sheets lie above the navigator, and a file from another app can push a screen at any time.
  return useIsFocused() ? <SheetModal {...props} /> : null;
}

/** Hides the screen behind a sheet from VoiceOver. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, useStyles().container]}>
      {children}
    </View>
  );
}

interface SheetContentProps extends Pick<SheetProps, 'title' | 'children'> {
  isMountedStore: StoreApi<boolean>;
}

/** It outlives its `Sheet` during the closing animation, when a tap would repeat the last action. */
function SheetContent({ title, isMountedStore, children }: SheetContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMounted = useStore(isMountedStore);
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[
        styles.content,
        !isMounted && styles.closing,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      {title !== undefined && (
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {title}
        </AppText>
      )}
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

function SheetModal({
  title,
  onClose,
  hasUnsavedInput = false,
  ignoresBackdropPress = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isMountedStore] = useState(() => createStore(() => true));
  const [isConfirming, setIsConfirming] = useState(false);
  // The second tap of a double tap lands on the backdrop of the sheet that the first one opens.
  const [hasOpened, setHasOpened] = useState(false);
  const closesOnBackdropPress = hasOpened && !hasUnsavedInput && !ignoresBackdropPress;

  useEffect(() => {
    const modal = modalRef.current;
    isMountedStore.setState(true);
    modal?.present();
    return () => {
      isMountedStore.setState(false);
      // Without this call, the library leaves a modal on screen that is unmounted before it opens.
      modal?.dismiss();
    };
  }, [isMountedStore]);

  const handleBackPress = useEffectEvent(() => {
    if (hasUnsavedInput) setIsConfirming(true);
    else onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessibilityLabel="Close"
        // An index snaps to the open position, which keeps the sheet while `onPress` still fires.
        pressBehavior={closesOnBackdropPress ? 'close' : 0}
        onPress={() => setIsConfirming(hasUnsavedInput)}
        style={[props.style, styles.backdrop]}
      />
    ),
    [closesOnBackdropPress, hasUnsavedInput, styles],
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        stackBehavior="push"
        topInset={insets.top + SPACING.sm}
        enablePanDownToClose={!hasUnsavedInput}
        keyboardBlurBehavior="restore"
        containerComponent={ModalContainer}
        backdropComponent={renderBackdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onChange={() => setHasOpened(true)}
        // The modal also reports a dismissal after the closing animation that follows an unmount.
        onDismiss={() => isMountedStore.getState() && onClose()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <SheetContent title={title} isMountedStore={isMountedStore}>
            {children}
          </SheetContent>
        </BottomSheetScrollView>
      </BottomSheetModal>
      {isConfirming && (
        <DiscardChangesDialog onConfirm={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 40, backgroundColor: colors.divider },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  closing: { pointerEvents: 'none' },
}));
