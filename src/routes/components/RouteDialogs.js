import { useApp } from '../../app/useApp';
import ActionMenu from '../../ui/ActionMenu';
import ConfirmDialog from '../../ui/ConfirmDialog';
import DialogModal from '../../ui/DialogModal';
import NameDialog from '../../ui/NameDialog';
import { isEditableRoute } from '../services/routeGeometry';
import TrackPartDialog from './TrackPartDialog';

function RouteMenu({ route, actions }) {
  const menuActions = [
    { label: 'Zoom to', icon: 'scan-outline', onPress: () => actions.showRoute(route) },
    {
      label: isEditableRoute(route) ? 'Edit' : 'Edit a copy',
      icon: 'create-outline',
      onPress: () => actions.editRoute(route),
    },
    { label: 'Rename', icon: 'text-outline', onPress: () => actions.openDialog('rename', route) },
    {
      label: route.visible ? 'Hide from map' : 'Show on map',
      icon: route.visible ? 'eye-off-outline' : 'eye-outline',
      onPress: () => actions.toggleVisibility(route),
    },
    { label: 'Export GPX', icon: 'share-outline', onPress: () => actions.exportRoute(route) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => actions.openDialog('delete', route),
    },
  ];
  return <ActionMenu title={route.name} actions={menuActions} onClose={actions.closeDialog} />;
}

function RenameDialog({ route, actions }) {
  const { routes } = useApp();
  return (
    <NameDialog
      title="Rename route"
      initialName={route.name}
      onSave={(name) => routes.renameRoute(route.id, name)}
      onClose={actions.closeDialog}
    />
  );
}

function DeleteDialog({ route, actions }) {
  return (
    <ConfirmDialog
      title="Delete this route?"
      message={`“${route.name}” will be removed from this phone. Your other routes, and any files you exported, stay.`}
      confirmLabel="Delete"
      onConfirm={() => actions.deleteRoute(route)}
      onClose={actions.closeDialog}
    />
  );
}

function ReplaceDrawingDialog({ route, actions }) {
  return (
    <ConfirmDialog
      title="Replace your drawing?"
      message={`You have an unsaved drawing in Measure. Editing “${route.name}” discards it. Your saved routes stay.`}
      confirmLabel="Discard"
      onConfirm={() => actions.replaceDrawing(route)}
      onClose={actions.closeDialog}
    />
  );
}

const DIALOGS = {
  menu: RouteMenu,
  rename: RenameDialog,
  delete: DeleteDialog,
  replaceDrawing: ReplaceDrawingDialog,
  choosePart: TrackPartDialog,
};

/** Shows the open dialog of `actions`, the result of `useRouteActions`. */
export default function RouteDialogs({ actions }) {
  if (!actions.dialog) return null;
  const OpenDialog = DIALOGS[actions.dialog.type];
  return (
    <DialogModal>
      <OpenDialog route={actions.dialog.route} actions={actions} />
    </DialogModal>
  );
}
