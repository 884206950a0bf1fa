import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import CameraDriver from '../components/CameraDriver';
import MapCanvas from '../components/MapCanvas';
import MapControls from '../components/MapControls';
import MapStatusBar from '../components/MapStatusBar';
import { useMapVisibility } from '../hooks/useMapVisibility';

export default function MapScreen() {
  const { map } = useApp();
  useMapVisibility();

  const storeSize = ({ nativeEvent: { layout } }) => {
    // A hidden screen can report an empty layout.
    if (layout.height === 0) return;
    map.store.setState({ size: { width: layout.width, height: layout.height } });
  };

  return (
    <View onLayout={storeSize} style={styles.screen}>
      <MapCanvas />
      <MapControls />
      <CameraDriver />
      <MapStatusBar />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
