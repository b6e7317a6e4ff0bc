/**
 * @typedef {object} TextBox The upright bounding box of a run of text, in pixels with y pointing down.
 * @property {string} text
 * @property {number} x
 * @property {number} y
 * @property {number} width
 * @property {number} height
 * @property {{ x: number, y: number }} [direction] Vector from the start of the text to its end, if known.
 */

// A tilt is { slope, gradient }: the row at height y has the slope dy/dx = slope + gradient × y.
// Slopes stay valid when the axes are scaled unequally, and the gradient models perspective.
const SLOPE_SEARCH_RADIUS = 0.3;
// Beyond this slope (27°), upright boxes no longer reveal the height of their text.
const MAX_SLOPE = 0.5;
const MAX_SLOPE_STEP_COUNT = 150;
const GRADIENT_STEP_COUNT = 5;
// Limits of perspective: the change in slope from top to bottom, and in scale from left to right.
const MAX_SLOPE_CHANGE = 0.15;
const MAX_SCALE_CHANGE = 0.25;

// In text heights.
const ALIGNMENT_DEVIATION = 0.3;
const SEARCH_RESOLUTION = 0.2;
const ROW_TOLERANCE = 0.5;

// In score units, where one perfectly aligned pair of boxes scores 1.
const DIRECTION_WEIGHT = 4;
const COLUMN_WEIGHT = 1.2;
const MAX_PERSPECTIVE_PENALTY = 1;
const AMBIGUITY_MARGIN = 0.6;

const COLUMN_SLOPE_DEVIATION = 0.02;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const median = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
const getExtent = (numbers) => Math.max(...numbers) - Math.min(...numbers);

/** Returns evenly spaced numbers from -1 to 1, with `stepCount` on each side of 0. */
function createUnitRange(stepCount) {
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => index / stepCount - 1);
}

function sumDirections(boxes) {
  return {
    x: sum(boxes.map((box) => box.direction?.x ?? 0)),
    y: sum(boxes.map((box) => box.direction?.y ?? 0)),
  };
}

function getMeanSlope(boxes) {
  const direction = sumDirections(boxes);
  return direction.x > 0 ? direction.y / direction.x : 0;
}

/** Positions each box by its centre, relative to the middle of the text. */
function centreBoxes(boxes) {
  const originX = median(boxes.map((box) => box.x + box.width / 2));
  const originY = median(boxes.map((box) => box.y + box.height / 2));
  return boxes.map(({ x, y, ...box }) => ({
    ...box,
    centreX: x + box.width / 2 - originX,
    centreY: y + box.height / 2 - originY,
  }));
}

function rotateQuarterTurn({ text, centreX, centreY, width, height, direction }) {
  return {
    text,
    centreX: -centreY,
    centreY: centreX,
    width: height,
    height: width,
    direction: direction && { x: -direction.y, y: direction.x },
  };
}

/** Rotates the boxes of a sideways or upside-down page until its text reads from left to right. */
function rotateUpright(boxes) {
  const direction = sumDirections(boxes);
  return direction.x < Math.abs(direction.y) ? rotateUpright(boxes.map(rotateQuarterTurn)) : boxes;
}

/** Returns the row slope perpendicular to the page's left-aligned columns, or undefined without columns. */
function estimateSlopeFromColumns(boxes) {
  const getLeft = (box) => box.centreX - box.width / 2;
  const sortedBoxes = [...boxes].sort((a, b) => a.centreY - b.centreY);
  const slopes = sortedBoxes.flatMap((box) => {
    const boxBelow = sortedBoxes.find((other) => {
      const distanceX = Math.abs(getLeft(other) - getLeft(box));
      const distanceY = other.centreY - box.centreY;
      return distanceY > box.height && distanceX < Math.min(distanceY, 2 * box.height);
    });
    return boxBelow ? [(getLeft(box) - getLeft(boxBelow)) / (boxBelow.centreY - box.centreY)] : [];
  });
  return median(slopes);
}

/** Returns 1 for no error, falling towards 0 as `error` exceeds `deviation`. */
const scoreError = (error, deviation) => Math.exp(-0.5 * (error / deviation) ** 2);

/** A horizontal stretch flattens rows and slants columns, so any slope from 0 to `columnSlope` agrees. */
function scoreColumnAgreement(slope, columnSlope) {
  if (columnSlope === undefined) return 0;
  const error = Math.max(0, Math.min(0, columnSlope) - slope, slope - Math.max(0, columnSlope));
  return COLUMN_WEIGHT * scoreError(error, COLUMN_SLOPE_DEVIATION);
}

const getSlopeAt = (box, tilt) => tilt.slope + tilt.gradient * box.centreY;
const getLevelledY = (box, tilt) => box.centreY - getSlopeAt(box, tilt) * box.centreX;

/** Scores each box that `tilt` aligns with a neighbour and each direction that it matches. */
function scoreAlignment(boxes, tilt, textHeight) {
  const scoreOffset = (offset) => scoreError(offset, ALIGNMENT_DEVIATION * textHeight);
  const levelledYs = new Float64Array(boxes.map((box) => getLevelledY(box, tilt))).sort();
  const neighbourScores = levelledYs.slice(1).map((y, index) => scoreOffset(y - levelledYs[index]));
  const directionScores = boxes.map((box) =>
    box.direction ? scoreOffset(box.direction.y - getSlopeAt(box, tilt) * box.direction.x) : 0,
  );
  return sum(neighbourScores) + DIRECTION_WEIGHT * sum(directionScores);
}

/** Returns a grid of tilts around the text's mean direction, fine enough to align the widest row. */
function createCandidateTilts(boxes, textHeight) {
  const pageWidth = getExtent(boxes.map((box) => box.centreX)) + textHeight;
  const pageHeight = getExtent(boxes.map((box) => box.centreY)) + textHeight;
  const meanSlope = getMeanSlope(boxes);
  const slopeStep = (SEARCH_RESOLUTION * textHeight) / pageWidth;
  const slopeStepCount = Math.min(MAX_SLOPE_STEP_COUNT, Math.ceil(SLOPE_SEARCH_RADIUS / slopeStep));
  const maxGradient = Math.min(MAX_SLOPE_CHANGE / pageHeight, MAX_SCALE_CHANGE / pageWidth);

  return createUnitRange(slopeStepCount).flatMap((slopeFraction) =>
    createUnitRange(GRADIENT_STEP_COUNT).map((gradientFraction) => ({
      slope: meanSlope + slopeFraction * SLOPE_SEARCH_RADIUS,
      gradient: gradientFraction * maxGradient,
      penalty: Math.abs(gradientFraction) * MAX_PERSPECTIVE_PENALTY,
    })),
  );
}

/** Returns the tilt that fits best, followed by every tilt that fits almost as well. */
function findPlausibleTilts(boxes) {
  const textHeight = median(boxes.map((box) => box.height));
  const columnSlope = estimateSlopeFromColumns(boxes);
  const tilts = createCandidateTilts(boxes, textHeight).map((tilt) => {
    const columnScore = scoreColumnAgreement(tilt.slope, columnSlope);
    return { ...tilt, score: scoreAlignment(boxes, tilt, textHeight) + columnScore - tilt.penalty };
  });
  tilts.sort((a, b) => b.score - a.score);
  return tilts.filter((tilt) => tilt.score > tilts[0].score - AMBIGUITY_MARGIN);
}

function joinRowsAtTilt(boxes, tilt) {
  // Tilt makes an upright box taller than its text.
  const textHeight = median(boxes.map((box) => box.height - Math.abs(getSlopeAt(box, tilt)) * box.width));
  const getY = (box) => getLevelledY(box, tilt);
  const rows = [];
  for (const box of [...boxes].sort((a, b) => getY(a) - getY(b))) {
    const row = rows.at(-1);
    if (row && getY(box) - sum(row.map(getY)) / row.length < ROW_TOLERANCE * textHeight) {
      row.push(box);
    } else {
      rows.push([box]);
    }
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.centreX - b.centreX)
      .map((box) => box.text.trim())
      .join(' '),
  );
}

/**
 * Joins recognised boxes into rows of text in reading order, undoing quarter turns and tilt.
 *
 * Across a wide gap, a wrong tilt can align each label with the next row's value. A row is therefore
 * returned only if every plausible tilt produces it.
 *
 * @param {TextBox[]} textBoxes
 * @returns {string[]}
 */
export function joinBoxesIntoRows(textBoxes) {
  const nonEmptyBoxes = textBoxes.filter((box) => box.text.trim() && box.width > 0 && box.height > 0);
  if (nonEmptyBoxes.length === 0) return [];

  const boxes = rotateUpright(centreBoxes(nonEmptyBoxes));
  if (Math.abs(getMeanSlope(boxes)) > MAX_SLOPE) return [];

  const [bestRows, ...alternatives] = findPlausibleTilts(boxes).map((tilt) => joinRowsAtTilt(boxes, tilt));
  return bestRows.filter((row) => alternatives.every((rows) => rows.includes(row)));
}
