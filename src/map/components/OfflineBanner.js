import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useHasBasemapFailed } from '../../basemaps/hooks/useHasBasemapFailed';
import { useIsOnline } from '../../network/useIsOnline';
import MapNotice from './MapNotice';

const FAULT_MESSAGES = {
  timeout: 'Offline: the data service isn’t answering.',
  refused: 'Offline: the data service is unavailable.',
  invalid: 'The latest data couldn’t be read.',
};

function getFaultMessage(fileStoreFault, hasBasemapFailed) {
  if (!hasBasemapFailed) return FAULT_MESSAGES[fileStoreFault];
  return fileStoreFault ? 'Offline: the basemap and data didn’t load.' : 'The basemap didn’t load.';
}

/** One notice for a fault of the network, the file store or the map provider, with one retry. */
export default function OfflineBanner() {
  const { basemaps, layers } = useApp();
  const isOnline = useIsOnline();
  const fileStoreFault = useStore(layers.store, (state) => state.fileStoreFault);
  const hasBasemapFailed = useHasBasemapFailed();

  function retryFailedServices() {
    if (fileStoreFault) layers.synchronize();
    if (hasBasemapFailed) basemaps.retryBasemap();
  }

  if (!isOnline) {
    return <MapNotice icon="cloud-offline-outline" message="Offline. Showing saved maps." />;
  }
  if (!fileStoreFault && !hasBasemapFailed) return null;
  return (
    <MapNotice
      icon="cloud-offline-outline"
      message={getFaultMessage(fileStoreFault, hasBasemapFailed)}
      actionLabel="Retry"
      onPress={retryFailedServices}
    />
  );
}
