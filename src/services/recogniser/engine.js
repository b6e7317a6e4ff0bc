import { recognizeText } from 'expo-mlkit-ocr';
import { joinBoxesIntoRows } from '../../parsing/boxRows';

// Android reports a missing bounding box as an empty object.
const hasBoundingBox = ({ boundingBox }) => boundingBox.width > 0;

const getCentre = ({ boundingBox: { x, y, width, height } }) => ({ x: x + width / 2, y: y + height / 2 });

/** The library reports no angles, so a line's direction is taken from its first word to its last. */
function getDirection(line) {
  const wordCentres = line.elements.filter(hasBoundingBox).map(getCentre);
  if (wordCentres.length < 2) return undefined;
  return { x: wordCentres.at(-1).x - wordCentres[0].x, y: wordCentres.at(-1).y - wordCentres[0].y };
}

/** Runs ML Kit on Android and Vision on iOS. The native call reports no progress and cannot be stopped. */
export async function recogniseRows(imageUri) {
  const { blocks } = await recognizeText(imageUri);
  const lines = blocks.flatMap((block) => block.lines).filter(hasBoundingBox);
  return joinBoxesIntoRows(
    lines.map((line) => ({ text: line.text, ...line.boundingBox, direction: getDirection(line) })),
  );
}
