import { useMapState } from '../../map/hooks/useMapState';
import { useBasemapDisplay } from './useBasemapDisplay';

/** Whether the provider failed while online and no stored basemap covers or replaces the chosen one. */
export function useHasBasemapFailed() {
  const { basemapId, isCovered, status } = useBasemapDisplay(
    useMapState((state) => state.viewport),
  );
  const hasFailed = status.providerStatus === 'failing' || status.hasLoadError;
  return status.isOnline && hasFailed && !isCovered && basemapId === status.basemapId;
}
