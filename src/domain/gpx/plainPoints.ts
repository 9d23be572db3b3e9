// A large file is almost all points with two coordinates, an elevation and a time. The XML library's
// cost is per element and per character, so these rewrites spare it most of its work on them.

const VALUE = '[^<>"&]*';
const LEADING_CHILDREN_PATTERN = new RegExp(
  `(<trkpt [^<>]*["'])>(?:<ele>(${VALUE})</ele>)?(?:<time>(${VALUE})</time>)?`,
  'g',
);
const COORDINATES = `(?:lat="${VALUE}" lon="${VALUE}"|lon="${VALUE}" lat="${VALUE}")`;
const PLAIN_POINTS_PATTERN = new RegExp(
  `>(?:<trkpt ${COORDINATES} ele="${VALUE}" time="${VALUE}"/>)+`,
  'g',
);

/** Drops indentation, and turns the leading `ele` and `time` of each `trkpt` into attributes. */
export function compactPoints(xml: string): string {
  return xml
    .replace(/>\s+</g, '><')
    .replace(LEADING_CHILDREN_PATTERN, '$1 ele="$2" time="$3">')
    .replace(/(<trkpt [^<>]*")><\/trkpt>/g, '$1/>');
}

/** Removes the compacted points that are well-formed by their pattern and need no validation. */
export function omitPlainPoints(compactXml: string): string {
  return compactXml.replace(PLAIN_POINTS_PATTERN, '>');
}
