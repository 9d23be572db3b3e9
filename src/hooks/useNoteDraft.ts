import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Session } from '../domain/model';
import { useServices } from './useServices';

export const AUTOSAVE_DELAY_MS = 600;

interface NoteDraft {
  text: string;
  setText: (text: string) => void;
  isUnsaved: boolean;
  /** True once an edit has been stored, until the next edit. */
  hasSavedEdit: boolean;
  /** The failure of the latest write, while the text is still unsaved. */
  error: Error | null;
  /** Writes the text now, if it is unsaved. Resolves to false when the write fails. */
  saveText: () => Promise<boolean>;
}

/** Holds the note of a session and saves it when typing pauses or the app leaves the foreground. */
export function useNoteDraft(session: Session): NoteDraft {
  const { sessions, adapters } = useServices();
  const [text, setText] = useState(session.note);
  const update = useMutation({
    meta: { affectedQueries: ['session', 'sessions'] },
    mutationFn: (note: string) => sessions.updateNote(session.id, note),
  });
  const isUnsaved = text.trim() !== session.note;

  async function saveText(): Promise<boolean> {
    if (!isUnsaved) return true;
    const [{ status }] = await Promise.allSettled([update.mutateAsync(text)]);
    return status === 'fulfilled';
  }

  const autosaveText = useEffectEvent(saveText);
  useEffect(() => {
    if (!isUnsaved) return;
    const cancelTimer = adapters.clock.schedule(() => autosaveText(), AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => autosaveText());
    return () => {
      cancelTimer();
      subscription.remove();
    };
  }, [adapters.clock, isUnsaved, text]);

  return {
    text,
    setText,
    isUnsaved,
    hasSavedEdit: update.isSuccess && !isUnsaved,
    error: isUnsaved ? update.error : null,
    saveText,
  };
}
