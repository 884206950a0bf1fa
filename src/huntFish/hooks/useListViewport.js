import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { useMapState } from '../../map/hooks/useMapState';

/**
 * Returns the viewport that the list describes: `initialViewport` or the one at opening, until the
 * user pans. The camera moves that viewport's centre above the sheet without changing the list.
 */
export function useListViewport(initialViewport) {
  const { map } = useApp();
  const [opening] = useState(() => {
    const { viewport, userPanCount } = map.store.getState();
    return { viewport: initialViewport ?? viewport, userPanCount };
  });
  useEffect(() => {
    map.showPoint(opening.viewport.center, opening.viewport.zoom);
  }, [map, opening]);

  return useMapState(({ viewport, userPanCount }) =>
    userPanCount === opening.userPanCount ? opening.viewport : viewport,
  );
}
