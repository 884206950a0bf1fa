import { useMemo } from 'react';
import { View } from 'react-native';

import { formatCount, formatLength } from '../../format/formatQuantity';
import { measureLineLengthM } from '../../geo/measure';
import Button from '../../ui/Button';
import Dialog from '../../ui/Dialog';
import ListRow from '../../ui/ListRow';
import LoadingState from '../../ui/LoadingState';
import Notice from '../../ui/Notice';
import { useRouteLines } from '../hooks/useRouteLines';

const MAX_PART_COUNT = 30;

/** Returns the longest parts of a track, in their order along it. */
function listParts(lines) {
  return lines
    .map((line, index) => ({ index, vertexCount: line.length, lengthM: measureLineLengthM(line) }))
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, MAX_PART_COUNT)
    .sort((first, second) => first.index - second.index);
}

/** Asks which segment of a track to copy, because a route is one line and gaps are never joined. */
export default function TrackPartDialog({ route, actions }) {
  const { lines, hasFailed } = useRouteLines(route.id);
  const parts = useMemo(() => lines && listParts(lines), [lines]);
  const limitText = route.lineCount > MAX_PART_COUNT ? ' These are the longest.' : '';
  return (
    <Dialog
      title="Which part?"
      message={`This track has ${route.lineCount} separate parts, and a route is one unbroken line.${limitText}`}
      onClose={actions.closeDialog}
    >
      {hasFailed && <Notice tone="danger" message="This track couldn’t be read. Try again." />}
      {!parts && !hasFailed && <LoadingState message="Reading the track…" />}
      <View>
        {parts?.map(({ index, lengthM, vertexCount }) => (
          <ListRow
            key={index}
            title={`Part ${index + 1}`}
            subtitle={`${formatLength(lengthM)} · ${formatCount(vertexCount, 'point')}`}
            onPress={() => actions.openMeasureTool(route, index)}
          />
        ))}
      </View>
      <Button variant="secondary" label="Cancel" onPress={actions.closeDialog} />
    </Dialog>
  );
}
