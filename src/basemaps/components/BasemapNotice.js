import { useApp } from '../../app/useApp';
import MapNotice from '../../map/components/MapNotice';
import { useMapState } from '../../map/hooks/useMapState';
import { getBasemap } from '../basemapCatalogue';
import { useBasemapDisplay } from '../hooks/useBasemapDisplay';

/** Says that a stored basemap stands in for the chosen one, or offers a retry when loading failed. */
export default function BasemapNotice() {
  const { basemaps } = useApp();
  const viewport = useMapState((state) => state.viewport);
  const { basemapId, isCovered, status } = useBasemapDisplay(viewport);

  if (basemapId !== status.basemapId) {
    const message = `Showing your downloaded ${getBasemap(basemapId).name} map`;
    return <MapNotice icon="map-outline" message={message} />;
  }
  const hasFailed = status.providerStatus === 'failing' || status.hasLoadError;
  if (!status.isOnline || isCovered || !hasFailed) return null;
  return (
    <MapNotice
      icon="refresh"
      message="The basemap didn’t load."
      actionLabel="Retry"
      onPress={basemaps.retryBasemap}
    />
  );
}
