import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { RecordingPlan } from '../domain/recording/RecordingPlan';
import type { RecordingView, SessionView } from '../services/recorder/RecordingView';
import type { SavePreview } from '../services/recorder/savePreview';
import type { SaveRequest } from '../services/recorder/saveSession';
import { NO_INVALIDATION, STATIC_QUERY } from './createQueryClient';
import { useServices } from './useServices';

/** Renders the caller after every fix. */
export function useRecording(): RecordingView | null {
  return useStore(useServices().recorder.store, ({ recording }) => recording);
}

export function useIsRecording(): boolean {
  return useStore(useServices().recorder.store, ({ recording }) => recording !== null);
}

export function useIsRecovered(): boolean {
  return useStore(useServices().recorder.store, ({ recording }) => recording?.isRecovered ?? false);
}

/** During a recording, keeps the screen on and restarts location updates on each return to the app. */
export function useRecordingEffects(): void {
  const { recorder, adapters } = useServices();
  const isRecording = useIsRecording();
  useEffect(() => {
    if (!isRecording) return;
    adapters.system.setKeepAwake(true);
    const subscription = AppState.addEventListener('change', (status) => {
      void (status === 'active' ? recorder.syncUpdates() : recorder.flush());
    });
    return () => {
      subscription.remove();
      adapters.system.setKeepAwake(false);
    };
  }, [isRecording, recorder, adapters]);
}

export function useStartRecording(): UseMutationResult<void, Error, RecordingPlan> {
  const { recorder, adapters } = useServices();
  return useMutation({
    ...NO_INVALIDATION,
    mutationFn: (plan) => recorder.start(plan),
    onSuccess: () => adapters.haptics.play('impact'),
  });
}

export function useSavePreview(session: SessionView): UseQueryResult<SavePreview | null> {
  const { recorder } = useServices();
  return useQuery({
    // Late fixes can still add points while the Save sheet is open.
    queryKey: ['savePreview', session.id, session.pointCount],
    queryFn: () => recorder.getSavePreview(),
    ...STATIC_QUERY,
    placeholderData: keepPreviousData,
  });
}

/** `onSaved` also runs after the caller has unmounted, as it does when the recording ends. */
export function useSaveRecording(
  onSaved: (sessionId: string) => void,
): UseMutationResult<void, Error, SaveRequest> {
  const { recorder } = useServices();
  return useMutation({
    mutationFn: (request) => recorder.save(request),
    onSuccess: (_, request) => onSaved(request.draft.session.id),
  });
}

export function useDiscardRecording(onDiscarded: () => void): UseMutationResult<void, Error, void> {
  const { recorder } = useServices();
  return useMutation({ mutationFn: () => recorder.discard(), onSuccess: onDiscarded });
}
