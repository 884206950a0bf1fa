import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useApp } from '../../app/useApp';
import BaseMap from '../../basemaps/components/BaseMap';
import { useMapState } from '../hooks/useMapState';
import { LAYER_GROUPS } from '../mapContributions';

const IDLE_GESTURE = Gesture.Pan().enabled(false);
const layerGroups = Object.entries(LAYER_GROUPS).map(([name, Group]) => <Group key={name} />);

/** The main map: the basemap with every group of layers, wired to the map module. */
export default function MapCanvas() {
  const { map } = useApp();
  const panGesture = useMapState((state) => state.panGesture);
  const isPanLocked = useMapState((state) => state.isPanLocked);
  return (
    <GestureDetector gesture={panGesture ?? IDLE_GESTURE}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <BaseMap
          ref={(view) => map.setView(view)}
          initialCamera={map.store.getState().viewport}
          isPanEnabled={!isPanLocked}
          onReadyChange={map.setReady}
          onPress={map.handlePress}
          onLongPress={map.handleLongPress}
          onViewportMove={map.handleViewportMove}
          onViewportChange={map.handleViewportChange}
        >
          {layerGroups}
        </BaseMap>
      </View>
    </GestureDetector>
  );
}
