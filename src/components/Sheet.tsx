import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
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
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';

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
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  ignoresBackdropPress = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // The second tap of a double tap lands on the backdrop of the sheet that the first one opens.
  const [hasOpened, setHasOpened] = useState(false);
  const closesOnBackdropPress = hasOpened && !hasUnsavedInput && !ignoresBackdropPress;

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const handleBackPress = useEffectEvent(() => {
    // The library leaves a modal on screen when it is unmounted before it has opened.
    if (!hasOpened) return true;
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
        backdropComponent={renderBackdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onChange={() => setHasOpened(true)}
        // The modal also reports a dismissal after the closing animation that follows an unmount.
        onDismiss={() => isMountedRef.current && onClose()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {title !== undefined && (
              <AppText variant="heading" role="heading" numberOfLines={2}>
                {title}
              </AppText>
            )}
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
      {isConfirming && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 40, backgroundColor: colors.divider },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
