import MapNotice from '../../map/components/MapNotice';
import { useMapState } from '../../map/hooks/useMapState';
import { getBasemap } from '../basemapCatalogue';
import { useBasemapDisplay } from '../hooks/useBasemapDisplay';

/** Says that a stored basemap stands in for the chosen one. */
export default function BasemapNotice() {
  const viewport = useMapState((state) => state.viewport);
  const { basemapId, status } = useBasemapDisplay(viewport);
  if (basemapId === status.basemapId) return null;
  const message = `Showing your downloaded ${getBasemap(basemapId).name} map`;
  return <MapNotice icon="map-outline" message={message} />;
}
