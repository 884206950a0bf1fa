import { Canvas } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../../ui/theme';
import AnnotatedMap from './AnnotatedMap';

function createDrawingGesture(dispatch, scale) {
  const toPoint = ({ x, y }) => [x / scale, y / scale];
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => dispatch({ type: 'startDrag', point: toPoint(event) }))
    .onUpdate((event) => dispatch({ type: 'moveDrag', point: toPoint(event) }))
    .onFinalize(() => dispatch({ type: 'endDrag' }));
}

/** Fits the `scene` (the props of `AnnotatedMap`) into the free space and dispatches its drags. */
export default function AnnotationCanvas({ scene, dispatch }) {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const { size, annotations } = scene;
  const scale = Math.min(layout.width / size.width, layout.height / size.height);
  const gesture = useMemo(() => createDrawingGesture(dispatch, scale), [dispatch, scale]);
  const canvasSize = { width: size.width * scale, height: size.height * scale };
  const markCount = annotations.length;

  return (
    <View style={styles.area} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {scale > 0 && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={`Map screenshot, ${markCount} ${markCount === 1 ? 'mark' : 'marks'}`}
            collapsable={false}
            style={styles.frame}
          >
            <Canvas style={canvasSize}>
              <AnnotatedMap {...scene} scale={scale} />
            </Canvas>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.button,
    ...FLOATING_SHADOW,
  },
});
