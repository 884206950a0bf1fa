import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { formatClockTime, formatDate } from '../../format/formatDate';
import { useIsOnline } from '../../network/useIsOnline';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import RowAction from './RowAction';

function describeLastCheck({ isSynchronizing, lastManifestAt }) {
  if (isSynchronizing) return 'Checking…';
  if (!lastManifestAt) return 'Not checked yet';
  const date = new Date(lastManifestAt);
  const time = formatClockTime(date.getHours(), date.getMinutes());
  const hasYear = date.getFullYear() !== new Date().getFullYear();
  return `Last checked ${formatDate(lastManifestAt, { hasYear })}, ${time}`;
}

function describeCheckResult({ fileStoreFault, failedLayerIds }) {
  if (fileStoreFault) return 'Couldn’t check for new data. Try again later.';
  if (failedLayerIds.length > 0) return 'Some layers couldn’t be updated. Try again later.';
  return 'Your layers are up to date.';
}

/** Shows when layer data was last checked, and checks on request. */
export default function DataCheckRow() {
  const { layers, toast } = useApp();
  const isOnline = useIsOnline();
  const subtitle = useStore(layers.store, describeLastCheck);
  const isSynchronizing = useStore(layers.store, (state) => state.isSynchronizing);

  async function checkForUpdates() {
    if (!isOnline) {
      toast.show('You’re offline. Connect to check for new data.');
      return;
    }
    await layers.synchronize();
    toast.show(describeCheckResult(layers.store.getState()));
  }

  return (
    <ListRow
      title="Layer data"
      subtitle={subtitle}
      leading={<IconTile icon="layers" />}
      trailing={
        <RowAction
          text="Check"
          label="Check for new data"
          isDisabled={isSynchronizing}
          onPress={checkForUpdates}
        />
      }
    />
  );
}
