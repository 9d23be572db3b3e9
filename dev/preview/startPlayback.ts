import type { Simulator } from './Simulator';

const TICK_MS = 200;
/** Bounds the simulated time of one tick after the browser has suspended the page. */
const MAX_TICK_MS = 2000;

/** Advances `simulator` in real time, and at the playback rate while the athlete is under way. */
export function startPlayback(simulator: Simulator): void {
  let previousMs = Date.now();

  async function runTick(): Promise<void> {
    const elapsedMs = Math.min(MAX_TICK_MS, Date.now() - previousMs);
    previousMs = Date.now();
    const rate = simulator.isUnderWay() ? simulator.controls.getState().playbackRate : 1;
    try {
      await simulator.advance(elapsedMs * rate);
    } finally {
      setTimeout(runTick, TICK_MS);
    }
  }

  setTimeout(runTick, TICK_MS);
}
