import { useState } from 'react';

import { useApp } from '../../app/useApp';
import { useGpxExport } from '../../gpx/hooks/useGpxExport';
import { useShowMap } from '../../navigation/useShowMap';
import { hasUnsavedWork } from '../services/createDrawing';
import { isEditableRoute } from '../services/routeGeometry';

/**
 * Returns the actions on saved routes and the `dialog` (`{ type, route }` or null) that they need.
 * Pass the result to `RouteDialogs`.
 */
export function useRouteActions() {
  const { routes, map, toast } = useApp();
  const showMap = useShowMap();
  const { exportGpx, isExporting } = useGpxExport();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function runAction(action, failureMessage) {
    closeDialog();
    try {
      await action();
    } catch {
      toast.show(failureMessage);
    }
  }

  function openMeasureTool(route, lineIndex = 0) {
    return runAction(async () => {
      if (!isEditableRoute(route)) await routes.editRouteCopy(route.id, lineIndex);
      else if (routes.drawing.store.getState().routeId !== route.id)
        await routes.editRoute(route.id);
      map.setTool('measure');
      map.showBounds(routes.drawing.getBbox() ?? route.bbox);
      showMap();
    }, 'That route couldn’t be opened. Try again.');
  }

  function replaceDrawing(route) {
    if (route.lineCount > 1) setDialog({ type: 'choosePart', route });
    else openMeasureTool(route);
  }

  function editRoute(route) {
    const drawing = routes.drawing.store.getState();
    const wouldLoseWork = hasUnsavedWork(drawing) && drawing.routeId !== route.id;
    if (wouldLoseWork) setDialog({ type: 'replaceDrawing', route });
    else replaceDrawing(route);
  }

  return {
    dialog,
    closeDialog,
    openDialog: (type, route) => setDialog({ type, route }),
    editRoute,
    replaceDrawing,
    openMeasureTool,
    isExporting,
    exportRoute: (route) => exportGpx(route.name, { routes: [route] }),
    showRoute(route) {
      routes.showRoute(route.id);
      showMap();
    },
    toggleVisibility: (route) =>
      runAction(
        () => routes.setRouteVisible(route.id, !route.visible),
        'That change couldn’t be saved. Try again.',
      ),
    deleteRoute: (route) =>
      runAction(() => routes.deleteRoute(route.id), 'That route couldn’t be deleted. Try again.'),
  };
}
