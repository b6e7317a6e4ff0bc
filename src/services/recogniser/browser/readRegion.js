import { rotateHalfTurn, toCropBox } from './regions';

// The model reads best when the text fills the crop. The loose crop includes a sign that the outline missed.
const TIGHT_CROP = { heightScale: 0.85, padding: 0 };
const LOOSE_CROP = { heightScale: 1, padding: 0.25 };

const MIN_CONFIDENCE = 0.5;
const UPRIGHT_CONFIDENCE = 0.92;

// Analysers print dots for "no result". The cell stays in its row, so the next one is not taken as the value.
const UNREADABLE_TEXT = '.....';

// One number with an optional sign or flag before it and an optional unit after it.
const NUMERIC_CELL_PATTERN = /^[^a-z]?\s?[\d.,]+\s?([a-z%]\S*)?$/i;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
// The dictionary's dashes, and the Chinese numeral one.
const DASH_PATTERN = /[\u2014\u2500\u4e00]/g;

function normaliseText(text) {
  return text
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(DASH_PATTERN, '-')
    .trim();
}

function extractNumberText(text) {
  const [textBeforeUnit] = text.split(/[a-z%]/i);
  return textBeforeUnit.replaceAll(',', '.').replace(/[^\d.<>-]/g, '');
}

async function readCrop(recognition, image, region, crop) {
  // One box a call, because the library pads every crop of a call to the width of the widest.
  const [{ text, confidence }] = await recognition.run(image, [toCropBox(region, crop)]);
  return { text: normaliseText(text), confidence };
}

/** Returns the text of `region`. A numeric cell is read from two crops and is unreadable if they differ. */
export async function readRegion(recognition, image, region) {
  const { text, confidence } = await readCrop(recognition, image, region, TIGHT_CROP);
  if (confidence < MIN_CONFIDENCE) return UNREADABLE_TEXT;
  if (!NUMERIC_CELL_PATTERN.test(text)) return text;

  const secondReading = await readCrop(recognition, image, region, LOOSE_CROP);
  return extractNumberText(secondReading.text) === extractNumberText(text) ? text : UNREADABLE_TEXT;
}

/** Tells whether `sampleRegions` read with more confidence after a half turn. */
export async function isUpsideDown(recognition, image, sampleRegions) {
  let confidenceGain = 0;
  for (const region of sampleRegions) {
    const reading = await readCrop(recognition, image, region, TIGHT_CROP);
    if (reading.confidence >= UPRIGHT_CONFIDENCE) return false;

    const rotatedReading = await readCrop(recognition, image, rotateHalfTurn(region), TIGHT_CROP);
    confidenceGain += rotatedReading.confidence - reading.confidence;
  }
  return confidenceGain > 0;
}
