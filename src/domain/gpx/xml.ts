import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Excerpt } from './Excerpt';
import { createDamageError, NoTrackPointsError } from './GpxDocument';
import { compactPoints, omitPlainPoints } from './plainPoints';
import { RUN_TAG } from './splitGpx';

/** A node as the parser gives it in document order: `{ name: children }` or `{ '#text': text }`. */
export type XmlNode = { [name: string]: XmlNode[] | undefined } & {
  ':@'?: Record<string, string | undefined>;
  '#text'?: string;
};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // Trimming each piece of text would drop the spaces around a CDATA section.
  trimValues: false,
  // Null keeps a value as text, so that the name "007" does not become a number.
  tagValueProcessor: () => null,
  attributeValueProcessor: () => null,
  // Also enables character references such as `&#233;`.
  htmlEntities: true,
  jPath: false,
});

const MAX_DETAIL_LENGTH = 60;
/** These messages of the validator name positions and tags of the excerpt that the file lacks. */
const UNCLOSED_TAG_PATTERN = new RegExp(`^Expected closing|^Unclosed|^Invalid '\\[|${RUN_TAG}`);

function assertWellFormed(excerpt: Excerpt): void {
  const validation = XMLValidator.validate(excerpt.getText());
  if (validation === true) return;
  const { line, col, msg } = validation.err;
  const detail = UNCLOSED_TAG_PATTERN.test(msg)
    ? 'a tag is not closed'
    : msg.replace(/\.$/, '').slice(0, MAX_DETAIL_LENGTH);
  throw createDamageError(excerpt.getSourceLine(line, col ?? 1), detail);
}

/** Runs before the validator, because only the parser stops early on deep nesting. */
function parseNodes(xml: string, excerpt: Excerpt): XmlNode[] {
  try {
    return parser.parse(xml) as XmlNode[];
  } catch (error) {
    if (/nested tags/.test(String(error))) {
      throw new NoTrackPointsError('The file’s elements are nested too deeply for a GPX file.');
    }
    assertWellFormed(excerpt);
    throw new NoTrackPointsError('The file is damaged and cannot be read as XML.');
  }
}

/** Parses and validates `excerpt`, and returns its top-level nodes. */
export function parseXml(excerpt: Excerpt): XmlNode[] {
  const nodes = parseNodes(excerpt.getText(), excerpt);
  assertWellFormed(excerpt);
  return nodes;
}

/** Like `parseXml` but faster. A point's `ele` and `time` can come back as attributes. */
export function parsePointXml(excerpt: Excerpt): XmlNode[] {
  const xml = compactPoints(excerpt.getText());
  const nodes = parseNodes(xml, excerpt);
  return XMLValidator.validate(omitPlainPoints(xml)) === true ? nodes : parseXml(excerpt);
}

/** Returns the children of each element called `name` among `nodes`. */
export function findElements(nodes: readonly XmlNode[], name: string): XmlNode[][] {
  return nodes.flatMap((node) => (node[name] ? [node[name]] : []));
}

/** Returns the trimmed text of the first element called `name` among `nodes`, or "". */
export function findText(nodes: readonly XmlNode[], name: string): string {
  for (let index = 0; index < nodes.length; index++) {
    const children = nodes[index][name];
    if (children === undefined) continue;
    let text = '';
    for (let child = 0; child < children.length; child++) text += children[child]['#text'] ?? '';
    return text.trim();
  }
  return '';
}
