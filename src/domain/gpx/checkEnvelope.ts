import { NoTrackPointsError } from './GpxDocument';

/** Room for the declaration and comments before the root element, and for comments after it. */
const MARGIN_LENGTH = 64 * 1024;

/** Refuses, from its two ends alone, a text that cannot be a whole GPX document. */
export function checkEnvelope(xml: string): void {
  if (!/\S/.test(xml)) throw new NoTrackPointsError('The file is empty.');

  const head = xml.slice(0, MARGIN_LENGTH).replace(/<!--[^]*?(-->|$)/g, '');
  const root = /<(?:[\w.-]+:)?(\w[\w.-]*)([^<>]*>)?/.exec(head);
  if (root === null || !/^\s*</.test(head)) {
    throw new NoTrackPointsError(
      'This is not a GPX file. Export the activity as GPX and try again.',
    );
  }
  if (head.slice(0, root.index).includes('<!ENTITY')) {
    throw new NoTrackPointsError('The file defines XML entities, which GPX files do not use.');
  }
  if (root[1] !== 'gpx') {
    const format = root[1].slice(0, 40);
    throw new NoTrackPointsError(`This is a “${format}” document. Export it as GPX and try again.`);
  }
  const isClosed =
    root[2]?.endsWith('/>') || /<\/(?:[\w.-]+:)?gpx\s*>/.test(xml.slice(-MARGIN_LENGTH));
  if (!isClosed) {
    throw new NoTrackPointsError(
      'The file is cut off before its end. Export or download it again.',
    );
  }
}
