export const REGION_SCREENS = {};
