import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { describeError } from '../../domain/errors';
import type { Session } from '../../domain/model';
import { useNoteDraft } from '../../hooks/useNoteDraft';

/** A note that saves itself. Leaving the screen waits for the write, and asks if that fails. */
export function NoteField({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const { text, setText, isUnsaved, hasSavedEdit, error, saveText } = useNoteDraft(session);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isUnsaved, async ({ data: { action } }) => {
    if (await saveText()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <>
      <TextField
        label="Note"
        placeholder="How did it go?"
        hint={hasSavedEdit ? 'Saved' : 'Saves as you type'}
        multiline
        value={text}
        onChangeText={setText}
        onBlur={saveText}
      />
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Note not saved"
          message={describeError(error)}
          action={{ label: 'Retry', onPress: saveText }}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          title="Leave without your note?"
          message="Your changes to the note could not be saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
