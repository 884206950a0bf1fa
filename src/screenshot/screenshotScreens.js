export const SCREENSHOT_SCREENS = {};
