/** From this width a selection opens in a side panel instead of from the bottom. */
export const WIDE_SCREEN_PX = 1024;
export const SIDE_PANEL_PX = 380;
export const TOUCH_TARGET_PX = 44;
export const SCREEN_SLIDE_MS = 280;
