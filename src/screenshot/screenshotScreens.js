import ScreenshotEditorScreen from './screens/ScreenshotEditorScreen';

export const SCREENSHOT_SCREENS = {
  ScreenshotEditor: {
    component: ScreenshotEditorScreen,
    // The swipe-back gesture would take over a stroke that starts at the left edge.
    options: { animation: 'fade', gestureEnabled: false },
    hidesTabBar: true,
  },
};
