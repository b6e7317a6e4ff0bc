export const SLIDE_PIXELS = { width: 1920, height: 1080 };
