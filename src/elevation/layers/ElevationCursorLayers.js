import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import MapSource from '../../map/components/MapSource';
import { MAP_COLORS } from '../../ui/theme';

const LAYERS = [
  {
    id: 'elevation-cursor',
    type: 'circle',
    slot: 'pin',
    paint: {
      'circle-radius': 7,
      'circle-color': MAP_COLORS.ink,
      'circle-stroke-width': 3,
      'circle-stroke-color': MAP_COLORS.halo,
    },
  },
];

/** The dot that follows the cursor of the elevation chart. */
export default function ElevationCursorLayers() {
  const coordinates = useStore(useApp().elevation.store, (state) => state.cursorCoordinates);
  const data = useMemo(() => {
    const dot = { type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates } };
    return { type: 'FeatureCollection', features: coordinates ? [dot] : [] };
  }, [coordinates]);
  return <MapSource id="elevation-cursor" data={data} layers={LAYERS} />;
}
