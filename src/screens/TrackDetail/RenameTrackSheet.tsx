import { type ReactElement, useState } from 'react';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { Track } from '../../domain/model';
import { findValidationError, trackNameSchema } from '../../domain/validation';
import { useRenameTrack } from '../../hooks/useTracks';

interface RenameTrackSheetProps {
  track: Track;
  onClose: () => void;
}

export function RenameTrackSheet({ track, onClose }: RenameTrackSheetProps): ReactElement {
  const [name, setName] = useState(track.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const renaming = useRenameTrack(track.id);
  const nameError = findValidationError(trackNameSchema, name);

  function saveName(): void {
    setHasSubmitted(true);
    if (nameError === undefined) renaming.mutate(name, { onSuccess: onClose });
  }

  return (
    <Sheet title="Rename track" hasUnsavedInput={name !== track.name} onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        returnKeyType="done"
        selectTextOnFocus
        error={hasSubmitted ? nameError : undefined}
      />
      <ErrorBanner title="Name not saved" error={renaming.error} />
      <Button label="Save name" icon="check" isBusy={renaming.isPending} onPress={saveName} />
      <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
    </Sheet>
  );
}
