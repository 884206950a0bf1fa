import { StyleSheet, View } from 'react-native';

import BasemapNotice from '../../basemaps/components/BasemapNotice';
import HuntFishFilterNotice from '../../huntFish/components/HuntFishFilterNotice';
import LayerDataNotice from '../../layers/components/LayerDataNotice';
import OfflineBanner from './OfflineBanner';

export default function MapNotices({ style }) {
  return (
    <View style={[styles.notices, style]}>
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
