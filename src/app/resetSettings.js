/** Restores the default of every persisted store. The databases and stored files are untouched. */
export function resetSettings(app) {
  app.settings.store.resetState();
  app.basemaps.store.resetState();
  app.basemaps.loadStyle();
  app.layers.preferences.resetState();
  app.huntFish.store.resetState();
  app.regions.preferences.resetState();
  app.routes.drawing.resetDrawing();
  app.location.turnOff();
  app.map.resetViewport();
}
