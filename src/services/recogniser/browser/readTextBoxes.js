import { detectRegions } from './detectRegions';
import { isUpsideDown, readRegion } from './readRegion';
import { rotateHalfTurn, toTextBox } from './regions';

const PROGRESS_BEFORE_DETECTION = 0.1;
const PROGRESS_AFTER_DETECTION = 0.4;
const ORIENTATION_SAMPLE_SIZE = 3;

async function throwIfAborted(signal) {
  // Inference never yields to the event loop, which delivers the abort message.
  await new Promise((resolve) => setTimeout(resolve));
  signal.throwIfAborted();
}

/** Detects and reads the text in `image`, and returns the boxes that joinBoxesIntoRows takes. */
export async function readTextBoxes({ detection, recognition }, image, { onProgress, signal }) {
  await throwIfAborted(signal);
  onProgress(PROGRESS_BEFORE_DETECTION);
  let regions = await detectRegions(detection, image);

  await throwIfAborted(signal);
  if (await isUpsideDown(recognition, image, regions.slice(0, ORIENTATION_SAMPLE_SIZE))) {
    regions = regions.map(rotateHalfTurn);
  }

  const textBoxes = [];
  for (const [index, region] of regions.entries()) {
    await throwIfAborted(signal);
    onProgress(PROGRESS_AFTER_DETECTION + ((1 - PROGRESS_AFTER_DETECTION) * index) / regions.length);
    textBoxes.push(toTextBox(region, await readRegion(recognition, image, region)));
  }
  return textBoxes;
}
