import type { ColorName } from '../../theme/tokens';

/** Lengths are in screen points. */
export interface LineStyle {
  color: ColorName;
  width: number;
  /** The width of the line in the card color below it, or 0 for none. */
  casingWidth: number;
  dashPattern?: [dashLength: number, gapLength: number];
}

export const LINE_STYLES: Record<'own' | 'target' | 'background', LineStyle> = {
  own: { color: 'primary', width: 5, casingWidth: 9 },
  target: { color: 'ghost', width: 3.5, casingWidth: 8 },
  background: { color: 'ghost', width: 3, casingWidth: 0, dashPattern: [4, 7] },
};
