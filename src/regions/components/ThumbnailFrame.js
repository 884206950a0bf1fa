import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { MAP_COLORS, RADII } from '../../ui/theme';
import { THUMBNAIL_SIZE } from '../services/thumbnailGeometry';

/** A rounded square around SVG `children` in thumbnail coordinates. */
export default function ThumbnailFrame({ children }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    borderRadius: RADII.button,
    overflow: 'hidden',
    backgroundColor: MAP_COLORS.sea,
  },
});
