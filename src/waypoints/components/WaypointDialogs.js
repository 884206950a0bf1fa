import { useApp } from '../../app/useApp';
import ActionMenu from '../../ui/ActionMenu';
import ConfirmDialog from '../../ui/ConfirmDialog';
import DialogModal from '../../ui/DialogModal';
import WaypointEditor from './WaypointEditor';

function WaypointMenu({ waypoint, actions }) {
  const menuActions = [
    { label: 'Zoom to', icon: 'scan-outline', onPress: () => actions.showWaypoint(waypoint) },
    { label: 'Edit', icon: 'create-outline', onPress: () => actions.openDialog('edit', waypoint) },
    { label: 'Export GPX', icon: 'share-outline', onPress: () => actions.exportWaypoint(waypoint) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => actions.openDialog('delete', waypoint),
    },
  ];
  return <ActionMenu title={waypoint.name} actions={menuActions} onClose={actions.closeDialog} />;
}

function EditDialog({ waypoint, actions }) {
  const { waypoints } = useApp();
  return (
    <WaypointEditor
      title="Edit place"
      initialDetails={waypoint}
      onSave={(details) => waypoints.updateWaypoint(waypoint.id, details)}
      onClose={actions.closeDialog}
    />
  );
}

function DeleteDialog({ waypoint, actions }) {
  return (
    <ConfirmDialog
      title="Delete this place?"
      message={`“${waypoint.name}” will be removed from this phone. Your other places, and any files you exported, stay.`}
      confirmLabel="Delete"
      onConfirm={() => actions.deleteWaypoint(waypoint)}
      onClose={actions.closeDialog}
    />
  );
}

const DIALOGS = { menu: WaypointMenu, edit: EditDialog, delete: DeleteDialog };

/** Shows the open dialog of `actions`, the result of `useWaypointActions`. */
export default function WaypointDialogs({ actions }) {
  if (!actions.dialog) return null;
  const OpenDialog = DIALOGS[actions.dialog.type];
  return (
    <DialogModal>
      <OpenDialog waypoint={actions.dialog.waypoint} actions={actions} />
    </DialogModal>
  );
}
