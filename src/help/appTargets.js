const createSheetTarget = (sheetType) => ({
  isOnMap: true,
  open: (app) => app.map.openSheet(sheetType),
});

/**
 * What an `app:` link opens. `isOnMap` switches to the map first; `route` is a tab or screen;
 * `open(app)` acts on the app's modules.
 */
export const APP_TARGETS = {
  map: { isOnMap: true, open: (app) => app.map.resetInterface() },
  layers: createSheetTarget('layers'),
  basemap: createSheetTarget('basemap'),

  huntFishList: createSheetTarget('huntFishList'),
  measure: { isOnMap: true, open: (app) => app.map.setTool('measure') },
  screenshot: { isOnMap: true, open: (app) => app.map.requestScreenshot() },
  position: {
    isOnMap: true,
    open(app) {
      app.map.openSheet('position');
      app.location.locate();
    },
  },
  locate: {
    isOnMap: true,
    open(app) {
      app.map.resetInterface();
      app.location.locate();
    },
  },
  search: { route: ['Search'] },
  library: { route: ['Library'] },
  regions: { route: ['RegionsTab', { screen: 'Regions', pop: true }] },
  news: { route: ['NewsTab', { screen: 'News', pop: true }] },
  settings: { route: ['SettingsTab', { screen: 'Settings', pop: true }] },
};
