import { createRegions } from './regions';

// The long side, in pixels, that the image is scaled to. Detection time grows with its square.
const STANDARD_SIDE_LENGTH = 768;
const FINE_PRINT_SIDE_LENGTH = 1760;
// In pixels at the standard scale. Below this, outlines cut off signs and merge adjacent rows.
const MIN_REGION_HEIGHT = 16;

/** Returns the regions of `image` that hold text, detecting again at a higher resolution for fine print. */
export async function detectRegions(detection, image) {
  const detectAt = async (maxSideLength) => createRegions(await detection.run(image, { maxSideLength }));

  const regions = await detectAt(STANDARD_SIDE_LENGTH);
  const scale = STANDARD_SIDE_LENGTH / Math.max(image.width, image.height);
  const smallRegions = regions.filter((region) => region.height * scale < MIN_REGION_HEIGHT);
  return smallRegions.length > regions.length / 2 ? detectAt(FINE_PRINT_SIDE_LENGTH) : regions;
}
