import { useServices } from './useServices';

interface RecorderControls {
  startSession(): void;
  pauseRecording(): void;
  resumeRecording(): void;
  setBacktracking(isEnabled: boolean): void;
  setMuted(isMuted: boolean): void;
  retryWrite(): void;
}

/** The commands of the live screen. A failed write appears as the session's `writeError`. */
export function useRecorderControls(): RecorderControls {
  const { recorder, adapters } = useServices();
  function runCommand(command: () => Promise<void> | void): void {
    adapters.haptics.play('impact');
    void command();
  }
  return {
    startSession: () => runCommand(() => recorder.startSession()),
    pauseRecording: () => runCommand(() => recorder.pause()),
    resumeRecording: () => runCommand(() => recorder.resume()),
    setBacktracking: (isEnabled) => runCommand(() => recorder.setBacktracking(isEnabled)),
    setMuted: (isMuted) => runCommand(() => recorder.setMuted(isMuted)),
    retryWrite: () => runCommand(() => recorder.flush()),
  };
}
