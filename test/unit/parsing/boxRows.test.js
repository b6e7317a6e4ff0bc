import * as fc from 'fast-check';
import { joinBoxesIntoRows } from '../../../src/parsing/boxRows';
import { layOutCells, SLIP_LINES, SLIP_ROWS } from '../../support/pageLayout';

const TWO_COLUMN_ROWS = [
  ['Results'],
  ['pH', '7.29'],
  ['pCO2', '30.0'],
  ['HCO3', '14.0'],
  ['Na', '140'],
  ['Cl', '100'],
];
const TWO_COLUMN_LINES = ['Results', 'pH 7.29', 'pCO2 30.0', 'HCO3 14.0', 'Na 140', 'Cl 100'];

/** As on a phone, only a cell of several words has a direction. */
function createBoxes(rows, layout) {
  return layOutCells(rows, layout).map(({ text, boundingBox, direction, words }) => ({
    text,
    ...boundingBox,
    direction: words.length > 1 ? direction : undefined,
  }));
}

const layoutArbitrary = fc.record({
  tiltDegrees: fc.integer({ min: -150, max: 150 }).map((tenths) => tenths / 10),
  valueColumnX: fc.integer({ min: 160, max: 600 }),
  rowPitch: fc.integer({ min: 26, max: 50 }),
  stretch: fc.constantFrom(1, 4 / 3, 16 / 9),
});

const BOX_COUNT = SLIP_ROWS.flat().length;
const offsetsArbitrary = fc.array(fc.integer({ min: -2, max: 2 }), {
  minLength: BOX_COUNT,
  maxLength: BOX_COUNT,
});

function createJitteredBoxes(rows, layout, offsets) {
  return createBoxes(rows, layout).map((box, index) => ({
    ...box,
    y: box.y + offsets[index] / layout.stretch,
  }));
}

describe('joinBoxesIntoRows', () => {
  test('returns no rows for no boxes', () => {
    expect(joinBoxesIntoRows([])).toEqual([]);
  });

  test('returns a single box as one row', () => {
    expect(joinBoxesIntoRows([{ text: 'pH 7.29', x: 5, y: 5, width: 80, height: 20 }])).toEqual(['pH 7.29']);
  });

  test('ignores boxes without text or area', () => {
    const boxes = [
      { text: 'pH', x: 0, y: 0, width: 22, height: 20 },
      { text: ' ', x: 50, y: 0, width: 22, height: 20 },
      { text: '4', x: 100, y: 10, width: 0, height: 0 },
    ];
    expect(joinBoxesIntoRows(boxes)).toEqual(['pH']);
  });

  test('sorts boxes into reading order', () => {
    expect(joinBoxesIntoRows(createBoxes(SLIP_ROWS).reverse())).toEqual(SLIP_LINES);
  });

  test('keeps the rows at a tilt that puts each value level with the next label', () => {
    // 340 × tan 5.4° = 32, one row pitch.
    const boxes = createBoxes(SLIP_ROWS, { tiltDegrees: 5.4, valueColumnX: 340, rowPitch: 32 });
    expect(joinBoxesIntoRows(boxes)).toEqual(SLIP_LINES);
  });

  test.each([-10, -5, 5, 10])('finds a tilt of %d° when no box has a direction', (tiltDegrees) => {
    const boxes = createBoxes(SLIP_ROWS, { tiltDegrees }).map((box) => ({ ...box, direction: undefined }));
    expect(joinBoxesIntoRows(boxes)).toEqual(SLIP_LINES);
  });

  test.each([86, 183, 275])('reads a page rotated by %d°', (tiltDegrees) => {
    expect(joinBoxesIntoRows(createBoxes(SLIP_ROWS, { tiltDegrees }))).toEqual(SLIP_LINES);
  });

  test('returns no rows for a diagonal page', () => {
    expect(joinBoxesIntoRows(createBoxes(SLIP_ROWS, { tiltDegrees: 42 }))).toEqual([]);
  });

  test('follows rows that converge in perspective', () => {
    const boxes = createBoxes(SLIP_ROWS, { valueColumnX: 500, depthPerPixel: 0.0004 });
    expect(joinBoxesIntoRows(boxes)).toEqual(SLIP_LINES);
  });

  test('leaves a label without a value when its own was not detected', () => {
    const rows = [['Sample type Arterial'], ['Na', '', 'mmol/L'], ['Cl', '100', 'mmol/L']];
    expect(joinBoxesIntoRows(createBoxes(rows, { tiltDegrees: -5 }))).toEqual([
      'Sample type Arterial',
      'Na mmol/L',
      'Cl 100 mmol/L',
    ]);
  });

  test('pairs two distant columns of a level screenshot', () => {
    expect(joinBoxesIntoRows(createBoxes(TWO_COLUMN_ROWS, { valueColumnX: 900 }))).toEqual(TWO_COLUMN_LINES);
  });

  test('omits the rows when the values lie midway between two labels', () => {
    const boxes = [
      { text: 'Na', x: 0, y: 0, width: 22, height: 20 },
      { text: '104', x: 1500, y: 15, width: 33, height: 20 },
      { text: 'Cl', x: 0, y: 30, width: 22, height: 20 },
    ];
    expect(joinBoxesIntoRows(boxes)).toEqual([]);
  });

  test('recovers every row of a slip at any tilt, gap and stretch', () => {
    fc.assert(
      fc.property(layoutArbitrary, offsetsArbitrary, (layout, offsets) => {
        expect(joinBoxesIntoRows(createJitteredBoxes(SLIP_ROWS, layout, offsets))).toEqual(SLIP_LINES);
      }),
    );
  });

  test("never pairs a label with another row's value in two bare columns", () => {
    fc.assert(
      fc.property(layoutArbitrary, offsetsArbitrary, (layout, offsets) => {
        const lines = joinBoxesIntoRows(createJitteredBoxes(TWO_COLUMN_ROWS, layout, offsets));
        expect(TWO_COLUMN_LINES).toEqual(expect.arrayContaining(lines));
      }),
    );
  });
});
