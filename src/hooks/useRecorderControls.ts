import { useServices } from './useServices';

export interface RecorderControls {
  startSession(): void;
  pause(): void;
  resume(): void;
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
    pause: () => runCommand(() => recorder.pause()),
    resume: () => runCommand(() => recorder.resume()),
    setBacktracking: (isEnabled) => runCommand(() => recorder.setBacktracking(isEnabled)),
    setMuted: (isMuted) => runCommand(() => recorder.setMuted(isMuted)),
    retryWrite: () => runCommand(() => recorder.flush()),
  };
}
