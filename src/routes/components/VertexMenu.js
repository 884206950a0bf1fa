import { useApp } from '../../app/useApp';
import { getBboxCenter, getCoordinatesBbox } from '../../geo/bbox';
import ActionMenu from '../../ui/ActionMenu';
import { useDrawingState } from '../hooks/useDrawingState';
import { addVertexOrWarn } from '../services/createDrawingInput';

/** The edits for the tapped vertex at `index`. */
export default function VertexMenu({ index, onClose }) {
  const app = useApp();
  const { vertices, closed } = useDrawingState((state) => state.shape);
  const nextVertex = vertices[closed ? (index + 1) % vertices.length : index + 1];

  function insertMidpoint() {
    const midpoint = getBboxCenter(getCoordinatesBbox([vertices[index], nextVertex]));
    addVertexOrWarn(app, midpoint, index + 1);
  }

  const actions = [
    nextVertex && {
      label: 'Add a point after this one',
      icon: 'add-circle-outline',
      onPress: insertMidpoint,
    },
    {
      label: 'Remove this point',
      icon: 'remove-circle-outline',
      isDestructive: true,
      onPress: () => app.routes.drawing.removeVertex(index),
    },
  ];
  return (
    <ActionMenu
      title={`Point ${index + 1} of ${vertices.length}`}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}
