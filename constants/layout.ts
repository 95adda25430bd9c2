export const SCREEN_SLIDE_MS = 280;
