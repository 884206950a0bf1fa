import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import MapSource from '../../map/components/MapSource';
import { pickMarkerImages } from '../../markers/markerImages';
import { createLocationCollection, LOCATION_LAYERS } from './locationLayerStyles';

const IMAGES = pickMarkerImages(['headingCone']);

/** The position dot with its accuracy circle and compass cone. */
export default function LocationLayers() {
  const { store } = useApp().location;
  const status = useStore(store, (state) => state.status);
  const fix = useStore(store, (state) => state.fix);
  const headingDeg = useStore(store, (state) => state.headingDeg);
  const data = useMemo(
    () => createLocationCollection({ status, fix, headingDeg }),
    [status, fix, headingDeg],
  );
  return <MapSource id="location" data={data} images={IMAGES} layers={LOCATION_LAYERS} />;
}
