import { type ReactElement, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { findValidationError, trackNameSchema } from '../../../domain/validation';
import type { SavePreview } from '../../../services/recorder/savePreview';
import type { SaveRequest } from '../../../services/recorder/saveSession';
import { SummaryFigures } from '../SummaryFigures';
import { FinishChoice } from './FinishChoice';
import { RepeatChoice } from './RepeatChoice';
import { ResultCard } from './ResultCard';

/** Holds the typed text outside React state, so that a keystroke renders only the form. */
export type SaveTextStore = StoreApi<{ name: string; note: string }>;

export function createSaveTextStore(): SaveTextStore {
  return createStore(() => ({ name: '', note: '' }));
}

interface SaveFormProps {
  preview: SavePreview;
  textStore: SaveTextStore;
  isBusy: boolean;
  onSave: (request: SaveRequest) => void;
}

export function SaveForm({ preview, textStore, isBusy, onSave }: SaveFormProps): ReactElement {
  const text = useStore(textStore);
  const { onTrack, atFinish, isRecognized } = preview;
  const [joinsTrack, setJoinsTrack] = useState(!isRecognized);
  // Cutting drops points, so it is preselected only when it keeps a win.
  const [endsAtFinish, setEndsAtFinish] = useState(atFinish?.result.isNewBest ?? false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const option = joinsTrack ? (endsAtFinish && atFinish) || onTrack : null;
  const { session } = option?.draft ?? preview.draft;
  const nameError = findValidationError(trackNameSchema, text.name);

  function submitForm(): void {
    setHasSubmitted(true);
    if (option) onSave({ ...option, note: text.note });
    else if (nameError === undefined) onSave({ ...text, draft: preview.draft });
  }

  return (
    <>
      {option ? (
        <ResultCard option={option} />
      ) : (
        <AppText variant="heading" role="heading">
          Save activity
        </AppText>
      )}
      <SummaryFigures stats={session} activityType={session.activityType} />
      {isRecognized && onTrack && (
        <RepeatChoice track={onTrack.track} joinsTrack={joinsTrack} onChange={setJoinsTrack} />
      )}
      {option && onTrack && atFinish && (
        <FinishChoice
          whole={onTrack}
          atFinish={atFinish}
          endsAtFinish={endsAtFinish}
          onChange={setEndsAtFinish}
        />
      )}
      {!option && (
        <TextField
          label="Track name"
          placeholder="For example, Lake loop"
          returnKeyType="done"
          value={text.name}
          onChangeText={(name) => textStore.setState({ name })}
          error={hasSubmitted ? nameError : undefined}
        />
      )}
      <TextField
        label="Note"
        placeholder="How did it go?"
        multiline
        value={text.note}
        onChangeText={(note) => textStore.setState({ note })}
      />
      <Button label="Save" icon="check" isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
