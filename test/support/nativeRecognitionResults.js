// Results shaped as in expo-mlkit-ocr's ExpoMlkitOcrModule.kt and ExpoMlkitOcrModule.swift.
import { layOutCells } from './pageLayout';

function createLine(cell, convertBox = (box) => box) {
  const toElement = ({ text, boundingBox }) => ({ text, boundingBox: convertBox(boundingBox) });
  return { ...toElement(cell), elements: cell.words.map(toElement) };
}

const joinTexts = (items) => items.map((item) => item.text).join('\n');

function createBlock(lines) {
  const boxes = lines.map((line) => line.boundingBox);
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { text: joinTexts(lines), boundingBox: { x, y, width, height }, lines };
}

/** ML Kit reports integer boxes in several blocks. */
export function createMlKitResult(rows, layout) {
  const roundBox = (box) =>
    Object.fromEntries(Object.entries(box).map(([key, value]) => [key, Math.round(value)]));
  const blocks = layOutCells(rows, layout)
    .map((cell) => createBlock([createLine(cell, roundBox)]))
    .sort((a, b) => a.boundingBox.x - b.boundingBox.x);
  return { text: joinTexts(blocks), blocks };
}

/** Vision reports one block whose lines are sorted by their bottom edge. */
export function createVisionResult(rows, layout) {
  const getBottom = ({ boundingBox }) => boundingBox.y + boundingBox.height;
  const lines = layOutCells(rows, layout)
    .map((cell) => createLine(cell))
    .sort((a, b) => getBottom(a) - getBottom(b));
  return { text: joinTexts(lines), blocks: [createBlock(lines)] };
}
