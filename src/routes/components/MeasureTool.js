import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { containsPoint } from '../../geo/bbox';
import ConfirmDialog from '../../ui/ConfirmDialog';
import NameDialog from '../../ui/NameDialog';
import { useDrawingInput } from '../hooks/useDrawingInput';
import { useDrawingState } from '../hooks/useDrawingState';
import { hasUnsavedWork } from '../services/createDrawing';
import MeasureHeader from './MeasureHeader';
import MeasurePanel from './MeasurePanel';
import VertexMenu from './VertexMenu';

/** Moves the camera to a resumed drawing that lies outside the viewport. */
function moveCameraToDrawing({ routes, map }) {
  const { vertices } = routes.drawing.store.getState().shape;
  const { bbox } = map.store.getState().viewport;
  if (vertices.length === 0 || vertices.some((vertex) => containsPoint(bbox, vertex))) return;
  map.showBounds(routes.drawing.getBbox());
}

/** The measure tool, shown over the map in place of its controls. */
export default function MeasureTool() {
  const app = useApp();
  const { routes, map, toast } = app;
  const drawing = useDrawingState((state) => state);
  const editedRoute = routes.getRoute(drawing.routeId);
  const [dialogType, setDialogType] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const closeDialog = () => setDialogType(null);

  useDrawingInput(setSelectedIndex);
  useEffect(() => moveCameraToDrawing(app), [app]);

  function discardAndClose() {
    routes.drawing.resetDrawing();
    map.setTool(null);
  }

  function closeTool() {
    if (!hasUnsavedWork(drawing)) {
      discardAndClose();
    } else if (editedRoute) {
      setDialogType('discard');
    } else {
      map.setTool(null);
      toast.show('Drawing kept. Tap Measure to carry on.');
    }
  }

  async function saveRoute(name) {
    routes.showRoute(await routes.saveDrawing(name));
    toast.show('Route saved');
  }

  return (
    <>
      <MeasureHeader title={editedRoute ? 'Edit route' : 'Measure'} onClose={closeTool} />
      <MeasurePanel onSave={() => setDialogType('save')} onClose={closeTool} />
      {selectedIndex !== null && (
        <VertexMenu index={selectedIndex} onClose={() => setSelectedIndex(null)} />
      )}
      {dialogType === 'save' && (
        <NameDialog
          title="Save route"
          initialName={editedRoute?.name ?? drawing.name}
          onSave={saveRoute}
          onClose={closeDialog}
        />
      )}
      {dialogType === 'discard' && editedRoute && (
        <ConfirmDialog
          title="Discard your changes?"
          message={`“${editedRoute.name}” stays as it was last saved.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardAndClose}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
