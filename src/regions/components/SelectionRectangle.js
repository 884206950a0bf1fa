import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '../../ui/theme';
import CornerHandle from './CornerHandle';

const MASK_ALPHA_HEX = '4D';
const CORNERS = [
  { xEdge: 'left', yEdge: 'top', label: 'North-west corner' },
  { xEdge: 'right', yEdge: 'top', label: 'North-east corner' },
  { xEdge: 'left', yEdge: 'bottom', label: 'South-west corner' },
  { xEdge: 'right', yEdge: 'bottom', label: 'South-east corner' },
];

/** Dims the map outside `rectangle` and draws its handles over `children`. Other touches reach the map. */
export default function SelectionRectangle({ rectangle, size, onMoveCorner, children }) {
  const edges = {
    left: size.width / 2 + rectangle.left,
    right: size.width / 2 + rectangle.right,
    top: size.height / 2 + rectangle.top,
    bottom: size.height / 2 + rectangle.bottom,
  };
  const maskStyle = {
    borderLeftWidth: Math.max(0, edges.left),
    borderTopWidth: Math.max(0, edges.top),
    borderRightWidth: Math.max(0, size.width - edges.right),
    borderBottomWidth: Math.max(0, size.height - edges.bottom),
  };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}>
        <View style={styles.outline} />
      </View>
      {children}
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner.label}
          corner={corner}
          x={edges[corner.xEdge]}
          y={edges[corner.yEdge]}
          onMove={onMoveCorner}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mask: { pointerEvents: 'none', borderColor: `${MAP_COLORS.ink}${MASK_ALPHA_HEX}` },
  outline: { flex: 1, borderWidth: 2, borderColor: MAP_COLORS.accent },
});
