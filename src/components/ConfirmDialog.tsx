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
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the confirmed action, if any. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question that is shown while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onCancel}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.backdropContent}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <View style={styles.question}>
            <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} />
            <AppText variant="heading" role="heading" align="center" style={styles.text}>
              {title}
            </AppText>
            <AppText color="muted" align="center" style={styles.text}>
              {message}
            </AppText>
          </View>
          <ErrorBanner title="Nothing was changed" error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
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
