import { useStore } from 'zustand';

import type { RecordingView } from '../services/recorder/RecordingView';
import { useServices } from './useServices';

/** Renders the caller after every fix. */
export function useRecording(): RecordingView | null {
  return useStore(useServices().recorder.store, ({ recording }) => recording);
}

export function useIsRecording(): boolean {
  return useStore(useServices().recorder.store, ({ recording }) => recording !== null);
}
