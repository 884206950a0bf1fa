import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import MapNotice from './MapNotice';

const FAULT_MESSAGES = {
  timeout: 'Offline: the data service isn’t answering.',
  refused: 'Offline: the data service is unavailable.',
  invalid: 'The latest data couldn’t be read.',
};

/** Says that the map shows saved data, and whether the network or the file store is the cause. */
export default function OfflineBanner() {
  const { layers } = useApp();
  const isOnline = useIsOnline();
  const fileStoreFault = useStore(layers.store, (state) => state.fileStoreFault);
  if (!isOnline) {
    return <MapNotice icon="cloud-offline-outline" message="Offline. Showing saved maps." />;
  }
  if (!fileStoreFault) return null;
  return (
    <MapNotice
      icon="cloud-offline-outline"
      message={FAULT_MESSAGES[fileStoreFault]}
      actionLabel="Retry"
      onPress={() => layers.synchronize()}
    />
  );
}
