import { HELP_SCREENS } from '../help/helpScreens';
import { PHOTO_SCREENS } from '../photos/photoScreens';
import { REGION_SCREENS } from '../regions/regionScreens';
import { ROUTE_SCREENS } from '../routes/routeScreens';
import { SCREENSHOT_SCREENS } from '../screenshot/screenshotScreens';
import { SEARCH_SCREENS } from '../search/searchScreens';
import { SETTINGS_SCREENS } from '../settings/settingsScreens';

/**
 * The screens that every tab's stack can push, as `{ [name]: { component, options, hidesTabBar } }`.
 * Each stack has them all, so Back always returns to the screen that opened them.
 */
export const STACK_SCREENS = {
  ...HELP_SCREENS,
  ...PHOTO_SCREENS,
  ...REGION_SCREENS,
  ...ROUTE_SCREENS,
  ...SCREENSHOT_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
};
