export const TOUCH_TARGET_SIZE = 44;
export const CARD_RADIUS = 14;
export const CONTROL_RADIUS = 10;
export const PAGE_PADDING = 14;
export const CONTENT_MAX_WIDTH = 720;
export const RAIL_BREAKPOINT = 768;
export const RAIL_WIDTH = 72;
