import { Image, StyleSheet, View } from 'react-native';

import { MARKER_IMAGES } from '../../markers/markerImages';
import { MAP_COLORS } from '../../ui/theme';

/** The hatch and outline that the map draws for one of `HUNTING_STATUSES`. */
export default function HatchSwatch({ status }) {
  return (
    <View aria-hidden style={[styles.swatch, { borderColor: status.color }]}>
      <Image source={MARKER_IMAGES[status.hatchId]} resizeMode="repeat" style={styles.hatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 30,
    height: 26,
    borderWidth: 2,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: MAP_COLORS.land,
  },
  hatch: { width: '100%', height: '100%' },
});
