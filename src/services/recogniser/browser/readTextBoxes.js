import { createRegions, rotateHalfTurn, toCropBox, toTextBox } from './regions';

const PROGRESS_BEFORE_DETECTION = 0.1;
const PROGRESS_AFTER_DETECTION = 0.4;

const ORIENTATION_SAMPLE_SIZE = 3;
const MIN_CONFIDENCE = 0.5;
// An unreadable cell stays in its row, so that the next cell is not mistaken for the result.
const UNREADABLE_TEXT = '.....';

/** Detects and reads the text in `image`, and returns the boxes that joinBoxesIntoRows takes. */
export async function readTextBoxes(models, image, { onProgress, signal }) {
  async function throwIfAborted() {
    // Inference never yields to the event loop, which delivers the abort message.
    await new Promise((resolve) => setTimeout(resolve));
    signal.throwIfAborted();
  }

  // One region a call, because the library pads every crop of a call to the width of the widest.
  async function readRegion(region) {
    await throwIfAborted();
    const [result] = await models.recognition.run(image, [toCropBox(region)]);
    return result;
  }

  async function isUpsideDown(regions) {
    let confidenceGain = 0;
    const middleIndex = Math.floor(regions.length / 4);
    for (const region of regions.slice(middleIndex, middleIndex + ORIENTATION_SAMPLE_SIZE)) {
      const result = await readRegion(region);
      const rotatedResult = await readRegion(rotateHalfTurn(region));
      confidenceGain += rotatedResult.confidence - result.confidence;
    }
    return confidenceGain > 0;
  }

  await throwIfAborted();
  onProgress(PROGRESS_BEFORE_DETECTION);
  const detectedRegions = createRegions(await models.detection.run(image));
  const regions = (await isUpsideDown(detectedRegions))
    ? detectedRegions.map(rotateHalfTurn)
    : detectedRegions;

  const textBoxes = [];
  for (const [index, region] of regions.entries()) {
    onProgress(PROGRESS_AFTER_DETECTION + ((1 - PROGRESS_AFTER_DETECTION) * index) / regions.length);
    const { text, confidence } = await readRegion(region);
    textBoxes.push(
      toTextBox(region, confidence >= MIN_CONFIDENCE ? text.normalize('NFKC') : UNREADABLE_TEXT),
    );
  }
  return textBoxes;
}
