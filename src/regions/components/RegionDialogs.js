import { useApp } from '../../app/useApp';
import ActionMenu from '../../ui/ActionMenu';
import ConfirmDialog from '../../ui/ConfirmDialog';
import NameDialog from '../../ui/NameDialog';

/** The dialog that `dialog` (`{ type, region }`) names: menu, rename, cancel or delete. */
export default function RegionDialogs({ dialog, actions, onChange }) {
  const { regions } = useApp();
  const { type, region } = dialog;
  const closeDialog = () => onChange(null);
  const createConfirmHandler = (runAction) => () => {
    closeDialog();
    runAction(region);
  };

  if (type === 'rename') {
    return (
      <NameDialog
        title="Rename region"
        initialName={region.name}
        onSave={(name) => regions.renameRegion(region.id, name)}
        onClose={closeDialog}
      />
    );
  }
  if (type === 'cancel') {
    return (
      <ConfirmDialog
        title={`Stop downloading ${region.name}?`}
        message="What has been downloaded so far is removed. Your other regions stay."
        cancelLabel="Keep going"
        confirmLabel="Stop"
        onConfirm={createConfirmHandler(actions.cancelDownload)}
        onClose={closeDialog}
      />
    );
  }
  if (type === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete ${region.name}?`}
        message="Its map and access data are removed from this phone. Your routes, saved places and other regions stay."
        confirmLabel="Delete"
        onConfirm={createConfirmHandler(actions.deleteRegion)}
        onClose={closeDialog}
      />
    );
  }
  const menuActions = [
    { label: 'Show on map', icon: 'map-outline', onPress: () => actions.showOnMap(region) },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => onChange({ type: 'rename', region }),
    },
    region.state === 'complete' && {
      label: 'Update',
      icon: 'refresh-outline',
      onPress: () => actions.queueDownload(region),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange({ type: 'delete', region }),
    },
  ].filter(Boolean);
  return <ActionMenu title={region.name} actions={menuActions} onClose={closeDialog} />;
}
