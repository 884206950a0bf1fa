import { useMemo } from 'react';

import { useApp } from '../../app/useApp';
import { useShowMap } from '../../navigation/useShowMap';

/** Returns the actions of a region card, each taking the region. A failure shows a toast. */
export function useRegionActions() {
  const { regions, map, toast } = useApp();
  const showMap = useShowMap();
  return useMemo(() => {
    const reportFailure = (error) => {
      console.warn(`A region command failed: ${error.message}`);
      toast.show('That didn’t work. Free up some space and try again.');
    };
    return {
      queueDownload: (region) => regions.queueRegion(region.id).catch(reportFailure),
      cancelDownload: (region) => regions.cancelDownload(region.id).catch(reportFailure),
      deleteRegion: (region) => regions.deleteRegion(region.id).catch(reportFailure),
      showOnMap(region) {
        regions.preferences.setState({ areOutlinesVisible: true });
        map.closeSheet();
        showMap();
        map.showBounds(region.bbox);
      },
    };
  }, [regions, map, toast, showMap]);
}
