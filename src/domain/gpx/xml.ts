import { type X2jOptions, XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Excerpt } from './Excerpt';
import { NoTrackPointsError } from './GpxDocument';

/** A node as the parser gives it in document order: `{ name: children }` or `{ '#text': text }`. */
export type XmlNode = { [name: string]: XmlNode[] | undefined } & {
  ':@'?: Record<string, string | undefined>;
  '#text'?: string;
};

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  // Also enables character references such as `&#233;`.
  htmlEntities: true,
  jPath: false,
};

/** Keeps the spaces around CDATA sections, which names and notes need. */
export const textParser = new XMLParser({ ...OPTIONS, trimValues: false });
export const pointParser = new XMLParser(OPTIONS);

/** Validates and parses `excerpt`, and returns its top-level nodes. */
export function parseXml(excerpt: Excerpt, parser: XMLParser): XmlNode[] {
  const xml = excerpt.getText();
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, col, msg } = validation.err;
    const sourceLine = excerpt.getSourceLine(line, col ?? 1);
    throw new NoTrackPointsError(`The file is damaged on line ${sourceLine}: ${msg}`);
  }
  try {
    return parser.parse(xml) as XmlNode[];
  } catch (error) {
    throw new NoTrackPointsError(`The file’s XML cannot be read: ${(error as Error).message}`);
  }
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
