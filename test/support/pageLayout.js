// Computes the upright boxes that a recogniser would report for a photographed table of text.
const CHARACTER_WIDTH = 11;
const TEXT_HEIGHT = 20;
const PAGE_OFFSET = 1500;

export const SLIP_ROWS = [
  ['BLOOD GAS REPORT'],
  ['Sample type Arterial'],
  ['pH', '7.290'],
  ['pCO2', '30.0', 'mmHg'],
  ['pO2', '95', 'mmHg'],
  ['HCO3', '14.0', 'mmol/L'],
  ['Na', '140', 'mmol/L'],
  ['K', '4.1', 'mmol/L'],
  ['Cl', '100', 'mmol/L'],
  ['Base excess', '-11.2', 'mmol/L'],
];

export const SLIP_LINES = [
  'BLOOD GAS REPORT',
  'Sample type Arterial',
  'pH 7.290',
  'pCO2 30.0 mmHg',
  'pO2 95 mmHg',
  'HCO3 14.0 mmol/L',
  'Na 140 mmol/L',
  'K 4.1 mmol/L',
  'Cl 100 mmol/L',
  'Base excess -11.2 mmol/L',
];

function projectPoint(pageX, pageY, { tiltDegrees = 0, stretch = 1, depthPerPixel = 0 }) {
  const angle = (tiltDegrees * Math.PI) / 180;
  const depth = 1 + depthPerPixel * pageX;
  const [x, y] = [pageX / depth, pageY / depth];
  return {
    x: (PAGE_OFFSET + x * Math.cos(angle) - y * Math.sin(angle)) * stretch,
    y: (PAGE_OFFSET + x * Math.sin(angle) + y * Math.cos(angle)) / stretch,
  };
}

function layOutText(text, left, top, view) {
  const right = left + text.length * CHARACTER_WIDTH;
  const corners = [top, top + TEXT_HEIGHT].flatMap((y) => [left, right].map((x) => projectPoint(x, y, view)));
  const xs = corners.map((corner) => corner.x);
  const ys = corners.map((corner) => corner.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {
    text,
    boundingBox: { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y },
    direction: { x: xs[1] - xs[0], y: ys[1] - ys[0] },
  };
}

/**
 * Returns one `{ text, boundingBox, direction, words }` for each non-empty cell of `rows`.
 *
 * `tiltDegrees` rotates the page clockwise, `stretch` multiplies x and divides y, and `depthPerPixel`
 * moves the right side of the page away from the camera.
 */
export function layOutCells(rows, { valueColumnX = 340, rowPitch = 32, ...view } = {}) {
  const columnXs = [0, valueColumnX, valueColumnX + 90];
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const [left, top] = [columnXs[columnIndex], rowIndex * rowPitch];
      const words = [...text.matchAll(/\S+/g)].map((match) =>
        layOutText(match[0], left + match.index * CHARACTER_WIDTH, top, view),
      );
      return { ...layOutText(text, left, top, view), words };
    }),
  );
  return cells.filter((cell) => cell.text);
}
