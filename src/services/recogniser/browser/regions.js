// A region is a rotated rectangle { centre, width, height, angle }, read along `angle` (radians).

// The outline of a shorter text, such as "pH" or "7", is too square to reveal its angle.
const MIN_ELONGATED_ASPECT_RATIO = 3;

const subtract = (a, b) => ({ x: a.x - b.x, y: a.y - b.y });
const getLength = ({ x, y }) => Math.hypot(x, y);
const getExtent = (numbers) => Math.max(...numbers) - Math.min(...numbers);

function rotate({ x, y }, angle) {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Returns `angle` or its opposite, whichever is closer to `referenceAngle`, within a quarter turn of it. */
const alignAngle = (angle, referenceAngle) => referenceAngle + Math.atan(Math.tan(angle - referenceAngle));

function measureOutline(points) {
  const sides = [subtract(points[1], points[0]), subtract(points[3], points[0])];
  const [longSide, shortSide] = sides.sort((a, b) => getLength(b) - getLength(a));
  return {
    points,
    angle: Math.atan2(longSide.y, longSide.x),
    aspectRatio: getLength(longSide) / getLength(shortSide),
  };
}

function fitRegion(points, angle) {
  const levelledPoints = points.map((point) => rotate(point, -angle));
  return {
    centre: { x: (points[0].x + points[2].x) / 2, y: (points[0].y + points[2].y) / 2 },
    width: getExtent(levelledPoints.map((point) => point.x)),
    height: getExtent(levelledPoints.map((point) => point.y)),
    angle,
  };
}

/** Converts the detector's boxes to regions that share one reading direction, the most elongated first. */
export function createRegions(detectedBoxes) {
  const outlines = detectedBoxes
    .map((box) => measureOutline(box.points))
    .sort((a, b) => b.aspectRatio - a.aspectRatio);
  const isElongated = (outline) =>
    outline === outlines[0] || outline.aspectRatio >= MIN_ELONGATED_ASPECT_RATIO;
  const getAngle = (outline) => alignAngle(outline.angle, outlines[0].angle);
  const angles = outlines
    .filter(isElongated)
    .map(getAngle)
    .sort((a, b) => a - b);
  const medianAngle = angles[Math.floor(angles.length / 2)];
  return outlines.map((outline) => ({
    ...fitRegion(outline.points, isElongated(outline) ? getAngle(outline) : medianAngle),
    isAngleMeasured: isElongated(outline),
  }));
}

export const rotateHalfTurn = (region) => ({ ...region, angle: region.angle + Math.PI });

/** Returns the upright bounding box of `region`, with its corners clockwise from the text's top left. */
function toBox({ centre, width, height, angle }) {
  const points = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => {
    const offset = rotate({ x: (signX * width) / 2, y: (signY * height) / 2 }, angle);
    return { x: centre.x + offset.x, y: centre.y + offset.y };
  });
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return { x: Math.min(...xs), y: Math.min(...ys), width: getExtent(xs), height: getExtent(ys), points };
}

/** Returns the box to crop for `region`. `padding` is added at both ends, in region heights. */
export function toCropBox(region, { heightScale, padding }) {
  const height = region.height * heightScale;
  // The library would read a tall crop, such as a single digit, as vertical text.
  const width = Math.max(height, region.width + 2 * padding * region.height);
  return toBox({ ...region, width, height });
}

export function toTextBox(region, text) {
  const { x, y, width, height } = toBox(region);
  const direction = region.isAngleMeasured ? rotate({ x: region.width, y: 0 }, region.angle) : undefined;
  return { text, x, y, width, height, direction };
}
