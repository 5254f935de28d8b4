import { LIMITS } from "./limits";

/** Every stored path fits this box, so one `viewBox` draws it on screens and in PDFs. */
export const SIGNATURE_BOX = { width: 300, height: 120 } as const;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;

/** Keeps the line's width inside the box. */
const BOX_MARGIN = 6;
/** In points on the pad. A dot, or a glove that slides while it taps, stays below both. */
const MIN_INK_LENGTH = 40;
const MIN_INK_EXTENT = 16;
/** In box units. At the maximum, only the end points of each stroke remain. */
const INITIAL_TOLERANCE = 0.5;
const MAX_TOLERANCE = 2 * SIGNATURE_BOX.width;
const TOLERANCE_GROWTH = 1.3;

interface Point {
  x: number;
  y: number;
}

export type SignatureRefusal = "empty" | "tooShort" | "tooManyStrokes";
export type SignatureEncoding =
  { success: true; path: string } | { success: false; reason: SignatureRefusal };

const getDistance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

const getStrokeLength = (stroke: Point[]): number =>
  stroke.reduce((length, point, index) => length + getDistance(stroke[index - 1] ?? point, point), 0);

const getBounds = (points: Point[]): Point & { width: number; height: number } => {
  const x = points.reduce((min, point) => Math.min(min, point.x), Infinity);
  const y = points.reduce((min, point) => Math.min(min, point.y), Infinity);
  const width = points.reduce((max, point) => Math.max(max, point.x - x), 0);
  const height = points.reduce((max, point) => Math.max(max, point.y - y), 0);
  return { x, y, width, height };
};

const fitToBox = (strokes: Point[][]): Point[][] => {
  const bounds = getBounds(strokes.flat());
  const scale = Math.min(
    (SIGNATURE_BOX.width - 2 * BOX_MARGIN) / bounds.width,
    (SIGNATURE_BOX.height - 2 * BOX_MARGIN) / bounds.height,
  );
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: SIGNATURE_BOX.width / 2 + (x - bounds.x - bounds.width / 2) * scale,
      y: SIGNATURE_BOX.height / 2 + (y - bounds.y - bounds.height / 2) * scale,
    })),
  );
};

const getDistanceToSegment = (point: Point, start: Point, end: Point): number => {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const ratio = Math.max(0, Math.min(1, projection));
  return getDistance(point, { x: start.x + ratio * deltaX, y: start.y + ratio * deltaY });
};

/** Ramer-Douglas-Peucker. A single point becomes a zero-length line, which round caps draw as a dot. */
const simplifyStroke = (stroke: Point[], tolerance: number): Point[] => {
  const start = stroke[0];
  const end = stroke[stroke.length - 1];
  if (!start || !end) return [];
  const distances = stroke.map((point) => getDistanceToSegment(point, start, end));
  const maxDistance = distances.reduce((max, distance) => Math.max(max, distance), 0);
  if (maxDistance <= tolerance) return [start, end];
  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyStroke(stroke.slice(0, splitIndex + 1), tolerance).slice(0, -1),
    ...simplifyStroke(stroke.slice(splitIndex), tolerance),
  ];
};

const formatStroke = (stroke: Point[]): string =>
  `M${stroke.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join("L")}`;

/** Converts a pad's strokes to an SVG path. It drops detail until the path fits, and never drops a stroke. */
export const encodeSignature = (padStrokes: Point[][]): SignatureEncoding => {
  const strokes = padStrokes
    .map((stroke) => stroke.filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y)))
    .filter((stroke) => stroke.length > 0);
  if (strokes.length === 0) return { success: false, reason: "empty" };

  const { width, height } = getBounds(strokes.flat());
  const inkLength = strokes.reduce((length, stroke) => length + getStrokeLength(stroke), 0);
  if (inkLength < MIN_INK_LENGTH || Math.max(width, height) < MIN_INK_EXTENT) {
    return { success: false, reason: "tooShort" };
  }

  const fittedStrokes = fitToBox(strokes);
  for (let tolerance = INITIAL_TOLERANCE; tolerance < MAX_TOLERANCE; tolerance *= TOLERANCE_GROWTH) {
    const path = fittedStrokes.map((stroke) => formatStroke(simplifyStroke(stroke, tolerance))).join("");
    if (path.length <= LIMITS.signaturePathLength) return { success: true, path };
  }
  return { success: false, reason: "tooManyStrokes" };
};

const PATH_PATTERN = /^(?: ?M ?\d{1,3}[ ,]\d{1,3}(?: ?L ?\d{1,3}[ ,]\d{1,3})*)+$/;

/** Check a stored path before drawing it: the native SVG parser throws on a malformed one. */
export const isSignaturePath = (path: string): boolean =>
  path.length <= LIMITS.signaturePathLength && PATH_PATTERN.test(path);
