import { useMapState } from '../../map/hooks/useMapState';
import { chooseBasemapDisplay } from '../services/chooseBasemapDisplay';
import { useBasemapStatus } from './useBasemapDisplay';

/** Whether the provider failed while online and no stored basemap covers or replaces the chosen one. */
export function useHasBasemapFailed() {
  const status = useBasemapStatus();
  const hasFailed = status.providerStatus === 'failing' || status.hasLoadError;
  return useMapState(({ viewport }) => {
    if (!status.isOnline || !hasFailed) return false;
    const { basemapId, isCovered } = chooseBasemapDisplay({ ...status, viewport });
    return !isCovered && basemapId === status.basemapId;
  });
}
