import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import { formatCount, formatHectares, formatLength } from '../../format/formatQuantity';
import Sheet from '../../map/components/Sheet';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import IconButton from '../../ui/IconButton';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import { useDrawingSession, useDrawingState } from '../hooks/useDrawingState';
import { DRAWING_CHECK_ID } from '../hooks/useRouteAccess';
import { measureDragLengthChangeM } from '../services/drawingFeatures';
import {
  convertToGeometry,
  MAX_VERTEX_COUNT,
  measureGeometry,
  MIN_CLOSED_VERTEX_COUNT,
  MIN_VERTEX_COUNT,
} from '../services/routeGeometry';
import RouteAccessSummary from './RouteAccessSummary';
import SelfIntersectionNotice from './SelfIntersectionNotice';

/** The only part of the panel that renders on each frame of a drag. */
function LiveLength({ shape, lengthM }) {
  const drag = useDrawingSession((state) => state.drag);
  return (
    <Text variant="screenTitle" isTabular testID="drawing-length">
      {formatLength(lengthM + measureDragLengthChangeM(shape, drag))}
    </Text>
  );
}

function EditButtons({ shape }) {
  const { drawing } = useApp().routes;
  const canUndo = useDrawingSession((state) => state.undoStack.length > 0);
  return (
    <>
      {shape.vertices.length >= MIN_CLOSED_VERTEX_COUNT && (
        <IconButton
          icon={shape.closed ? 'mci:chart-line-variant' : 'mci:pentagon-outline'}
          label={shape.closed ? 'Open the shape' : 'Close the shape'}
          onPress={drawing.toggleClosed}
        />
      )}
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        isDisabled={!canUndo}
        onPress={drawing.undoEdit}
      />
      <IconButton
        icon="trash-outline"
        label="Clear"
        isDisabled={shape.vertices.length === 0}
        onPress={drawing.clearShape}
      />
    </>
  );
}

/** The measure tool's sheet: length, area, access check and editing buttons. */
export default function MeasurePanel({ onSave, onClose }) {
  const navigation = useNavigation();
  const shape = useDrawingState((state) => state.shape);
  const geometry = useMemo(() => convertToGeometry(shape), [shape]);
  const { lengthM, areaM2 } = useMemo(() => measureGeometry(geometry), [geometry]);
  const vertexCount = shape.vertices.length;
  const isRoute = vertexCount >= MIN_VERTEX_COUNT;
  const countText = formatCount(vertexCount, 'point');

  return (
    <Sheet
      title={<LiveLength shape={shape} lengthM={lengthM} />}
      subtitle={areaM2 === null ? countText : `${formatHectares(areaM2)} · ${countText}`}
      actions={<EditButtons shape={shape} />}
      isDismissible={false}
      onClose={onClose}
    >
      {vertexCount === MAX_VERTEX_COUNT && (
        <Notice
          tone="accent"
          message={`That’s the limit of ${MAX_VERTEX_COUNT} points. Save this route and start another.`}
        />
      )}
      <SelfIntersectionNotice closed={shape.closed} areaM2={areaM2} />
      {isRoute ? (
        <RouteAccessSummary checkId={DRAWING_CHECK_ID} lines={geometry.lines} />
      ) : (
        <Notice message="Tap the map to add at least 2 points." style={styles.hint} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="list"
          label="Routes"
          onPress={() => navigation.navigate('Library')}
        />
        <Button label="Save route" isDisabled={!isRoute} onPress={onSave} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
