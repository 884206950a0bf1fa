import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import MapSource from '../../map/components/MapSource';
import { usePressTarget } from '../../map/hooks/usePressTarget';
import { PRESS_RANK } from '../../map/services/findPressCandidates';
import { pickMarkerImages } from '../../markers/markerImages';
import { MAP_COLORS } from '../../ui/theme';

const IMAGES = pickMarkerImages(['pin']);
const LAYERS = [
  {
    id: 'pin-marker',
    slot: 'pin',
    type: 'symbol',
    layout: { 'icon-image': 'pin', 'icon-anchor': 'bottom', 'icon-allow-overlap': true },
  },
];
const LAYER_IDS = LAYERS.map((layer) => layer.id);

function createPinCollection(pin) {
  const geometry = { type: 'Point', coordinates: pin?.coordinates };
  const features = pin ? [{ type: 'Feature', properties: {}, geometry }] : [];
  return { type: 'FeatureCollection', features };
}

/** The dropped pin. A tap on it opens its sheet again. */
export default function PinLayers() {
  const { map, pin: pinModule } = useApp();
  const pin = useStore(pinModule.store, (state) => state.pin);
  const data = useMemo(() => createPinCollection(pin), [pin]);
  const getCandidates = useCallback(
    () => [
      {
        key: 'pin',
        rank: PRESS_RANK.point,
        title: pin?.title ?? 'Dropped pin',
        subtitle: 'Your pin',
        icon: 'location',
        color: MAP_COLORS.danger,
        open: () => map.openSheet('pin'),
      },
    ],
    [map, pin],
  );
  usePressTarget({ layerIds: LAYER_IDS, getCandidates });
  return <MapSource id="pin" data={data} images={IMAGES} layers={LAYERS} />;
}
