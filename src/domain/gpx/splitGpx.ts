import { Excerpt, getLineNumber } from './Excerpt';
import { createDamageError } from './GpxDocument';

const MAX_POINTS_PER_RUN = 100;

/** The root element of a run, and the empty element that stands for it in the remaining document. */
export const RUN_TAG = 'retrace-run';

export interface PointRun {
  /** The name of the run's elements, without a prefix: `trkpt`, `rtept` or `wpt`. */
  tagName: string;
  excerpt: Excerpt;
  pointCount: number;
  /** The index in the source text after the last point. */
  endIndex: number;
}

interface Tag {
  name: string;
  startIndex: number;
  endIndex: number;
  isStart: boolean;
  isEnd: boolean;
}

// What can follow a `<`: a tag of interest, the opener of opaque text, or a `!` that opens nothing.
const TAG_SOURCE = /(\/?)(?:[\w.-]+:)?(trkpt|rtept|wpt|extensions)(?:[\s/][^>]*)?>/.source;
const OPENER_SOURCE = /!--|!\[CDATA\[|\?/.source;
const STRAY_SOURCE = /!(?!DOCTYPE|ELEMENT|ATTLIST)/.source;

const TERMINATOR_BY_OPENER: Record<string, string> = {
  '<!--': '-->',
  '<![CDATA[': ']]>',
  '<?': '?>',
};

/** Yields the tags of points and extensions, outside comments, CDATA and processing instructions. */
function* findTags(xml: string): Generator<Tag> {
  const pattern = new RegExp(`<(?:${TAG_SOURCE}|${OPENER_SOURCE}|${STRAY_SOURCE})`, 'g');
  for (let match = pattern.exec(xml); match !== null; match = pattern.exec(xml)) {
    const endIndex = pattern.lastIndex;
    if (match[0] === '<!') {
      // The validator accepts this, and the parser would then lose the points that follow.
      throw createDamageError(getLineNumber(xml, match.index), 'a tag is not valid');
    } else if (match[2] === undefined) {
      const terminatorIndex = xml.indexOf(TERMINATOR_BY_OPENER[match[0]], endIndex);
      if (terminatorIndex === -1) return;
      pattern.lastIndex = terminatorIndex;
    } else {
      const isStart = match[1] === '';
      const isEnd = !isStart || xml[endIndex - 2] === '/';
      yield { name: match[2], startIndex: match.index, endIndex, isStart, isEnd };
    }
  }
}

/** True when `next` does not belong to the run of `pointCount` points whose last tag is `last`. */
function isRunComplete(xml: string, last: Tag, next: Tag, pointCount: number): boolean {
  // A point that starts inside another is malformed, and ending the run reports that early.
  if (!last.isEnd) return next.isStart && next.name !== 'extensions';
  if (pointCount >= MAX_POINTS_PER_RUN || last.name !== next.name) return true;
  const hasElementBetween = /<(?!!--)/.test(xml.slice(last.endIndex, next.startIndex));
  return hasElementBetween;
}

/**
 * Cuts runs of sibling points out of `xml` and yields each as a small document. Returns the
 * remaining document, in which `<retrace-run index="n"/>` stands for run n. Extensions are left
 * out. A fault in `xml` stays in one of the documents, for the validator to find.
 */
export function* splitGpx(xml: string): Generator<PointRun, Excerpt> {
  const remainder = new Excerpt(xml);
  let run: PointRun | undefined;
  let runCount = 0;
  let lastPointTag: Tag | null = null;
  let extensionsDepth = 0;
  /** Everything before this index has been copied or skipped. */
  let cursor = xml.search(/\S|$/);

  function closeRun(openRun: PointRun, endIndex: number): PointRun {
    openRun.excerpt.appendRange(cursor, endIndex);
    openRun.excerpt.appendText(`</${RUN_TAG}>`, endIndex);
    cursor = endIndex;
    return { ...openRun, endIndex };
  }

  for (const tag of findTags(xml)) {
    const isExtensions = tag.name === 'extensions';
    // A point that ends inside its extensions is malformed. They are then kept for the validator.
    if (tag.name === run?.tagName) extensionsDepth = 0;
    if (extensionsDepth > 0) {
      if (isExtensions) extensionsDepth += Number(tag.isStart) - Number(tag.isEnd);
      if (extensionsDepth === 0) cursor = tag.endIndex;
      continue;
    }
    if (run && lastPointTag && isRunComplete(xml, lastPointTag, tag, run.pointCount)) {
      yield closeRun(run, lastPointTag.isEnd ? lastPointTag.endIndex : tag.startIndex);
      run = undefined;
    }
    if (isExtensions) {
      if (tag.isEnd) continue;
      (run?.excerpt ?? remainder).appendRange(cursor, tag.startIndex);
      cursor = tag.startIndex;
      extensionsDepth = 1;
      continue;
    }
    if (!run && tag.isStart) {
      remainder.appendRange(cursor, tag.startIndex);
      remainder.appendText(`<${RUN_TAG} index="${runCount++}"/>`, tag.startIndex);
      cursor = tag.startIndex;
      run = { tagName: tag.name, excerpt: new Excerpt(xml), pointCount: 0, endIndex: cursor };
      run.excerpt.appendText(`<${RUN_TAG}>`, cursor);
    }
    if (run && tag.isStart) run.pointCount++;
    lastPointTag = tag;
  }

  if (run) yield closeRun(run, lastPointTag?.isEnd ? lastPointTag.endIndex : xml.length);
  remainder.appendRange(cursor, xml.length);
  return remainder;
}
