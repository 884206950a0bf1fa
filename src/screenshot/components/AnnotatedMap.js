import { Group, Image, Path, RoundedRect, Text } from '@shopify/react-native-skia';
import { memo } from 'react';

import { MAP_COLORS } from '../../ui/theme';
import {
  HALO_WIDTH,
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  LABEL_PADDING,
  STROKE_WIDTH,
} from '../annotationStyles';
import { formatAnnotationPath } from '../services/formatAnnotationPath';

const LABEL_RADIUS = 8;
const CAP_HEIGHT = 0.73 * LABEL_FONT_SIZE;

function Label({ label: { center, width, color, text }, font }) {
  const [x, y] = [center[0] - width / 2, center[1] - LABEL_HEIGHT / 2];
  const rect = { x, y, width, height: LABEL_HEIGHT, r: LABEL_RADIUS };
  return (
    <>
      <RoundedRect {...rect} color={MAP_COLORS.halo} style="stroke" strokeWidth={2 * HALO_WIDTH} />
      <RoundedRect {...rect} color={color} />
      <Text
        x={x + LABEL_PADDING}
        y={center[1] + CAP_HEIGHT / 2}
        text={text}
        font={font}
        color={MAP_COLORS.halo}
      />
    </>
  );
}

const Annotation = memo(function Annotation({ annotation, font }) {
  if (annotation.type === 'label') return <Label label={annotation} font={font} />;
  const path = formatAnnotationPath(annotation);
  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      <Path path={path} color={MAP_COLORS.halo} strokeWidth={STROKE_WIDTH + 2 * HALO_WIDTH} />
      <Path path={path} color={annotation.color} strokeWidth={STROKE_WIDTH} />
    </Group>
  );
});

/** The Skia scene of the editor and of the exported PNG. `scale` multiplies the map's `size`. */
export default function AnnotatedMap({ image, size, annotations, font, scale }) {
  return (
    <Group transform={[{ scale }]}>
      <Image image={image} x={0} y={0} {...size} fit="fill" />
      {annotations.map((annotation, index) => (
        <Annotation key={index} annotation={annotation} font={font} />
      ))}
    </Group>
  );
}
