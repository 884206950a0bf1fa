import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import BasemapNotice from '../../basemaps/components/BasemapNotice';
import HuntFishFilterNotice from '../../huntFish/components/HuntFishFilterNotice';
import LayerDataNotice from '../../layers/components/LayerDataNotice';
import OfflineBanner from './OfflineBanner';

/** The stack of notices on the map. It stores its height, so that a sheet can stay below it. */
export default function MapNotices({ style }) {
  const { map } = useApp();
  const storeHeight = ({ nativeEvent }) =>
    map.store.setState({ noticesHeight: Math.ceil(nativeEvent.layout.height) });
  return (
    <View onLayout={storeHeight} style={[styles.notices, style]}>
      <OfflineBanner />
      <LayerDataNotice />
      <BasemapNotice />
      <HuntFishFilterNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
});
