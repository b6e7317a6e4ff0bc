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
const MAX_SLOPE = 0.4;
const SLOPE_STEP = 0.008;
const MAX_SLOPE_CHANGE = 0.15;
const SLOPE_CHANGE_STEP = 0.03;

// In text heights.
const ALIGNMENT_DEVIATION = 0.2;
const ROW_TOLERANCE = 0.5;

// In score units, where one perfectly aligned pair of boxes scores 1.
const COLUMN_AGREEMENT_SCORE = 1;
const MAX_PERSPECTIVE_PENALTY = 1;
const AMBIGUITY_MARGIN = 0.5;

const COLUMN_SLOPE_TOLERANCE = 0.02;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const median = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];

function createSymmetricRange(limit, step) {
  const stepCount = Math.round(limit / step);
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * step);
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
  const directionX = sum(boxes.map((box) => box.direction?.x ?? 0));
  const directionY = sum(boxes.map((box) => box.direction?.y ?? 0));
  return directionX < Math.abs(directionY) ? rotateUpright(boxes.map(rotateQuarterTurn)) : boxes;
}

/** Returns the row slope perpendicular to the page's left-aligned columns, or undefined without columns. */
function estimateSlopeFromColumns(boxes) {
  const getLeft = (box) => box.centreX - box.width / 2;
  const sortedBoxes = [...boxes].sort((a, b) => a.centreY - b.centreY);
  const slopes = sortedBoxes.flatMap((box) => {
    const boxBelow = sortedBoxes.find(
      (other) =>
        other.centreY - box.centreY > box.height / 2 && Math.abs(getLeft(other) - getLeft(box)) < box.height,
    );
    return boxBelow ? [(getLeft(box) - getLeft(boxBelow)) / (boxBelow.centreY - box.centreY)] : [];
  });
  return median(slopes);
}

/** A horizontal stretch flattens rows and slants columns, so any slope from 0 to `columnSlope` agrees. */
function agreesWithColumns(slope, columnSlope = 0) {
  return (
    slope > Math.min(0, columnSlope) - COLUMN_SLOPE_TOLERANCE &&
    slope < Math.max(0, columnSlope) + COLUMN_SLOPE_TOLERANCE
  );
}

const getSlopeAt = (box, tilt) => tilt.slope + tilt.gradient * box.centreY;
const getLevelledY = (box, tilt) => box.centreY - getSlopeAt(box, tilt) * box.centreX;

/** Scores up to 1 for each box that `tilt` aligns with a neighbour and for each direction that it matches. */
function scoreAlignment(boxes, tilt, textHeight) {
  const scoreOffset = (offset) => Math.exp(-0.5 * (offset / (ALIGNMENT_DEVIATION * textHeight)) ** 2);
  const levelledYs = new Float64Array(boxes.map((box) => getLevelledY(box, tilt))).sort();
  const neighbourScores = levelledYs.slice(1).map((y, index) => scoreOffset(y - levelledYs[index]));
  const directionScores = boxes.map((box) =>
    box.direction ? scoreOffset(box.direction.y - getSlopeAt(box, tilt) * box.direction.x) : 0,
  );
  return sum(neighbourScores) + sum(directionScores);
}

/** Returns the tilt that fits best, followed by every tilt that fits almost as well. */
function findPlausibleTilts(boxes) {
  const textHeight = median(boxes.map((box) => box.height));
  const centreYs = boxes.map((box) => box.centreY);
  const pageHeight = Math.max(...centreYs) - Math.min(...centreYs) + textHeight;
  const columnSlope = estimateSlopeFromColumns(boxes);

  const tilts = createSymmetricRange(MAX_SLOPE, SLOPE_STEP).flatMap((slope) =>
    createSymmetricRange(MAX_SLOPE_CHANGE, SLOPE_CHANGE_STEP).map((slopeChange) => {
      const tilt = { slope, gradient: slopeChange / pageHeight };
      const columnScore = agreesWithColumns(slope, columnSlope) ? COLUMN_AGREEMENT_SCORE : 0;
      const perspectivePenalty = (MAX_PERSPECTIVE_PENALTY * Math.abs(slopeChange)) / MAX_SLOPE_CHANGE;
      return { ...tilt, score: scoreAlignment(boxes, tilt, textHeight) + columnScore - perspectivePenalty };
    }),
  );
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
 * Joins recognised boxes into rows of text in reading order, whatever the tilt of the page.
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
  const [bestRows, ...alternatives] = findPlausibleTilts(boxes).map((tilt) => joinRowsAtTilt(boxes, tilt));
  return bestRows.filter((row) => alternatives.every((rows) => rows.includes(row)));
}
