import { CancellationError } from '../domain/errors';

const SLICE_DURATION_MS = 12;
const ITEMS_PER_CLOCK_CHECK = 64;

/** Splits long work into short slices, so that touches and rendering are handled in between. */
export class TimeSlicer {
  private sliceStartMs = performance.now();

  constructor(private readonly signal?: AbortSignal) {}

  /** Yields to the event loop when the slice is used up. Throws once `signal` has fired. */
  async yieldIfDue(): Promise<void> {
    if (performance.now() - this.sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.sliceStartMs = performance.now();
    }
    if (this.signal?.aborted) throw new CancellationError('The abort signal fired.');
  }

  async forEach<Item>(
    items: readonly Item[],
    visit: (item: Item, index: number) => void,
  ): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      visit(items[index], index);
      if (index % ITEMS_PER_CLOCK_CHECK === 0) await this.yieldIfDue();
    }
  }
}
