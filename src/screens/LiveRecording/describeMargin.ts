import { formatMargin } from '../../domain/format';

/** `marginS` is the best time minus the session's time, or null without a best time. */
export function describeMargin(marginS: number | null): string {
  if (marginS === null) return 'Your first time';
  if (marginS === 0) return 'Equal to your best';
  return `${formatMargin(Math.abs(marginS))} ${marginS > 0 ? 'faster' : 'slower'}`;
}
