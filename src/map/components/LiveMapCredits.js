import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { useMapState } from '../hooks/useMapState';
import MapCredits from './MapCredits';

/** `MapCredits` for the main map. The scale follows a pinch; a pan does not re-render it. */
export default function LiveMapCredits({ style }) {
  const { map } = useApp();
  const viewport = useMapState((state) => state.viewport);
  const [movement, setMovement] = useState(null);

  useEffect(() => {
    let lastZoom = viewport.zoom;
    return map.subscribeToMove((movingViewport) => {
      if (movingViewport.zoom === lastZoom) return;
      lastZoom = movingViewport.zoom;
      setMovement({ from: viewport, to: movingViewport });
    });
  }, [map, viewport]);

  return (
    <MapCredits viewport={movement?.from === viewport ? movement.to : viewport} style={style} />
  );
}
