import { StyleSheet, View } from 'react-native';

import HuntFishFilter from '../../huntFish/components/HuntFishFilter';
import LayerLegend from './LayerLegend';
import ShowRegionButton from './ShowRegionButton';

/** The legend and controls under a recreation layer's row of the Layers panel. */
export default function LayerOptions({ layerId }) {
  return (
    <View style={styles.options}>
      <LayerLegend layerId={layerId} />
      {layerId === 'huntFish' && <HuntFishFilter />}
      {layerId === 'riverCoast' && <ShowRegionButton />}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: 12, paddingBottom: 12 } });
