import { interpolateNumber } from '../interpolation';

const BIN_LENGTH_M = 25;
const SMOOTHING_BIN_COUNT = 5;
const HYSTERESIS_M = 3;
/** Bounds the work for a leg of any length. */
const MAX_BINS_PER_LEG = 20;

/**
 * Totals ascent and descent. Elevation is averaged over bins of 25 m of travel and smoothed over
 * 5 bins; a change counts once it is 3 m from the last counted elevation. The smoothing lags by
 * about 70 m, so on a slope the totals also include the change that it has yet to reach.
 */
export class ElevationTracker {
  ascentM = 0;
  descentM = 0;
  minEleM: number | null = null;
  maxEleM: number | null = null;

  private lastEleM: number | null = null;
  private countedEleM: number | null = null;
  private countedAscentM = 0;
  private countedDescentM = 0;
  /** The sign of the change that the latest bin counted, or 0 when it counted none. */
  private slopeSign = 0;
  private recentBinsM: number[] = [];
  private binLengthM = 0;
  private binAreaM2 = 0;

  /** The elevation change between two segments does not count. */
  startSegment(eleM: number | null): void {
    this.lastEleM = eleM;
    this.countedEleM = null;
    this.countedAscentM = this.ascentM;
    this.countedDescentM = this.descentM;
    this.slopeSign = 0;
    this.recentBinsM = [];
    this.binLengthM = 0;
    this.binAreaM2 = 0;
  }

  addLeg(lengthM: number, endEleM: number | null): void {
    if (endEleM === null) return;
    const startEleM = this.lastEleM ?? endEleM;
    this.lastEleM = endEleM;
    const partCount = Math.max(1, Math.min(MAX_BINS_PER_LEG, Math.floor(lengthM / BIN_LENGTH_M)));
    const partLengthM = lengthM / partCount;
    for (let part = 0; part < partCount; part++) {
      this.binLengthM += partLengthM;
      this.binAreaM2 +=
        partLengthM * interpolateNumber(startEleM, endEleM, (part + 0.5) / partCount);
      if (this.binLengthM >= BIN_LENGTH_M) this.closeBin();
    }
    this.updateTotals();
  }

  private updateTotals(): void {
    const { slopeSign, countedEleM } = this;
    const isOnSlope = slopeSign !== 0 && countedEleM !== null;
    const lagM = isOnSlope ? Math.max(0, slopeSign * (this.getLatestEleM() - countedEleM)) : 0;
    this.ascentM = Math.max(this.ascentM, this.countedAscentM + (slopeSign > 0 ? lagM : 0));
    this.descentM = Math.max(this.descentM, this.countedDescentM + (slopeSign < 0 ? lagM : 0));
  }

  /** Returns the mean of the open bin, with the last closed bin in place of its missing length. */
  private getLatestEleM(): number {
    const lastBinEleM = this.recentBinsM[this.recentBinsM.length - 1];
    return (this.binAreaM2 + lastBinEleM * (BIN_LENGTH_M - this.binLengthM)) / BIN_LENGTH_M;
  }

  private closeBin(): void {
    const binEleM = this.binAreaM2 / this.binLengthM;
    this.binLengthM = 0;
    this.binAreaM2 = 0;
    this.minEleM = Math.min(this.minEleM ?? binEleM, binEleM);
    this.maxEleM = Math.max(this.maxEleM ?? binEleM, binEleM);

    this.recentBinsM.push(binEleM);
    if (this.recentBinsM.length > SMOOTHING_BIN_COUNT) this.recentBinsM.shift();
    const smoothedEleM =
      this.recentBinsM.reduce((sum, eleM) => sum + eleM) / this.recentBinsM.length;
    this.countedEleM ??= smoothedEleM;
    const changeM = smoothedEleM - this.countedEleM;
    this.slopeSign = Math.abs(changeM) < HYSTERESIS_M ? 0 : Math.sign(changeM);
    if (this.slopeSign === 0) return;
    if (changeM > 0) this.countedAscentM += changeM;
    else this.countedDescentM -= changeM;
    this.countedEleM = smoothedEleM;
  }
}
