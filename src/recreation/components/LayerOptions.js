import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import HuntFishFilter from '../../huntFish/components/HuntFishFilter';
import Button from '../../ui/Button';
import LayerLegend from './LayerLegend';
import ShowRegionButton from './ShowRegionButton';

/** The legend and controls under a recreation layer's row of the Layers panel. */
export default function LayerOptions({ layerId }) {
  const { map } = useApp();
  return (
    <View style={styles.options}>
      <LayerLegend layerId={layerId} />
      {layerId === 'huntFish' && (
        <View>
          <HuntFishFilter />
          <Button
            variant="secondary"
            icon="list"
            label="List access points"
            onPress={() => map.openSheet('huntFishList')}
          />
        </View>
      )}
      {layerId === 'riverCoast' && <ShowRegionButton />}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: 12, paddingBottom: 12 } });
