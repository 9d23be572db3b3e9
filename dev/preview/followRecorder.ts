import type { Recorder } from '../../src/services/recorder/Recorder';
import { START_PROGRESS } from './Athlete';
import { createTrackRoute } from './athleteRoutes';
import type { Simulator } from './Simulator';

/** Moves the athlete to the track that a recording follows, and back to the start when it ends. */
export function followRecorder(recorder: Recorder, simulator: Simulator): void {
  recorder.store.subscribe(({ recording }, previous) => {
    if (previous.recording && !recording) void simulator.moveAthlete(START_PROGRESS);

    const hasStarted = !previous.recording && recording !== null && !recording.isRecovered;
    if (hasStarted && recording.target && simulator.controls.getState().isFollowingTrack) {
      const { track, routePoints } = recording.target;
      // The progress is kept, so that an athlete beside the start still has to walk there.
      void simulator.setRoute(createTrackRoute(track, routePoints), simulator.athlete.progress);
    }
  });
}
