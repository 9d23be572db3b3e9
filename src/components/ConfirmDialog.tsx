import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface ConfirmDialogProps {
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  /** The failure of the confirmed action, if any. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is shown while it is mounted and its screen is focused. */
export function ConfirmDialog({
  title,
  message,
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.backdropContent}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <View style={styles.question}>
            <IconBadge icon={icon} tone="danger" size={56} />
            <AppText variant="heading" role="heading" align="center" style={styles.text}>
              {title}
            </AppText>
            <AppText color="muted" align="center" style={styles.text}>
              {message}
            </AppText>
          </View>
          <ErrorBanner title="Nothing was changed" error={error} />
          <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

/** Asks before typed text is dropped. */
export function DiscardChangesDialog(
  props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>,
): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  backdropContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  question: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  text: { alignSelf: 'stretch' },
}));
