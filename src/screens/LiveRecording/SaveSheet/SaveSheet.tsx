import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { QueryFallback } from '../../../components/QueryFallback';
import { Sheet } from '../../../components/Sheet';
import { useDiscardRecording, useSavePreview, useSaveRecording } from '../../../hooks/useRecorder';
import type { SessionView } from '../../../services/recorder/RecordingView';
import { SPACING } from '../../../theme/tokens';
import { SaveForm, type SaveTextStore } from './SaveForm';

interface SaveSheetProps {
  session: SessionView;
  textStore: SaveTextStore;
  onKeepGoing: () => void;
  onSaved: (sessionId: string) => void;
  onDiscarded: () => void;
}

export function SaveSheet({
  session,
  textStore,
  onKeepGoing,
  onSaved,
  onDiscarded,
}: SaveSheetProps): ReactElement {
  const preview = useSavePreview(session);
  const saving = useSaveRecording(onSaved);
  const discarding = useDiscardRecording(onDiscarded);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <Sheet
        title={preview.data === null ? 'Nothing recorded yet' : undefined}
        onClose={onKeepGoing}
      >
        {preview.data === undefined && <QueryFallback query={preview} />}
        {preview.data === null && (
          <AppText color="muted">
            Retrace has no GPS position for this activity, so there is nothing to save.
          </AppText>
        )}
        {preview.data && (
          <SaveForm
            preview={preview.data}
            textStore={textStore}
            isBusy={saving.isPending || preview.isPlaceholderData}
            onSave={saving.mutate}
          />
        )}
        <ErrorBanner title="Not saved yet. Nothing is lost." error={saving.error} />
        <View style={styles.buttons}>
          <Button
            label="Keep going"
            variant="secondary"
            isDisabled={saving.isPending}
            onPress={onKeepGoing}
            style={styles.button}
          />
          <Button
            label="Discard"
            variant="plainDanger"
            isDisabled={saving.isPending}
            onPress={() => setIsConfirmingDiscard(true)}
            style={styles.button}
          />
        </View>
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this activity?"
          message="Its route, its time and the waypoints you marked will be deleted. This cannot be undone."
          confirmLabel="Discard activity"
          isBusy={discarding.isPending}
          error={discarding.error}
          onConfirm={() => discarding.mutate()}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
