import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import { formatCount } from '../../format/formatQuantity';
import { useCurrentCoordinates } from '../../location/hooks/useCurrentCoordinates';
import Sheet from '../../map/components/Sheet';
import Button from '../../ui/Button';
import Chip from '../../ui/Chip';
import HelpLink from '../../ui/HelpLink';
import { useFilteredPoints } from '../hooks/useFilteredPoints';
import { useListViewport } from '../hooks/useListViewport';
import { listNearestPoints } from '../services/listNearestPoints';
import EmptyPointList from './EmptyPointList';
import HuntFishFilter from './HuntFishFilter';
import LocationPrompt from './LocationPrompt';
import PointRow from './PointRow';

const PAGE_ROW_COUNT = 20;
const POINT_MIN_ZOOM = 13;
const SCOPE_LABELS = { view: 'In view', nearest: 'Nearest' };

/**
 * Lists the access points in view, or the nearest anywhere. Distances are from the user, or from
 * the centre of the map when there is no position.
 */
export default function HuntFishListSheet({ initialScope = 'view', initialViewport }) {
  const { map, location } = useApp();
  const [scope, setScope] = useState(initialScope);
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const viewport = useListViewport(initialViewport);
  const userCoordinates = useCurrentCoordinates();
  const { status, points } = useFilteredPoints();

  const origin = userCoordinates
    ? { coordinates: userCoordinates, name: 'you' }
    : { coordinates: viewport.center, name: 'map centre' };
  const bbox = scope === 'view' ? viewport.bbox : null;
  const listedPoints = useMemo(
    () => listNearestPoints(points, origin.coordinates, bbox),
    [points, origin.coordinates, bbox],
  );

  function closeList() {
    map.closeSheet();
    // Undoes the shift above the sheet, which would leave the points under the map's controls.
    if (!location.followStore.getState().isFollowing) map.showPoint(viewport.center);
  }

  function returnToList() {
    map.openSheet('huntFishList', { initialScope: scope, initialViewport: viewport });
  }

  function openPoint({ id, geometry, properties: { title } }) {
    map.openSheet('feature', { layerId: 'huntFish', featureId: id, title, onClose: returnToList });
    map.showPoint(geometry.coordinates, Math.max(viewport.zoom, POINT_MIN_ZOOM));
  }

  const countText = formatCount(listedPoints.length, 'access point');
  return (
    <Sheet
      title="Hunting and fishing"
      subtitle={scope === 'view' ? `${countText} in view` : `${countText}, nearest first`}
      restingFraction={0.66}
      onClose={closeList}
      contentStyle={styles.content}
    >
      <HuntFishFilter />
      <View style={styles.scopes}>
        {Object.entries(SCOPE_LABELS).map(([id, label]) => (
          <Chip key={id} label={label} isSelected={scope === id} onPress={() => setScope(id)} />
        ))}
      </View>
      {scope === 'nearest' && !userCoordinates && <LocationPrompt />}
      {listedPoints.slice(0, rowLimit).map((point) => (
        <PointRow key={point.id} point={point} origin={origin} onPress={() => openPoint(point)} />
      ))}
      {listedPoints.length === 0 && (
        <EmptyPointList
          status={status}
          hasPointsOutsideView={points.length > 0}
          onShowNearest={() => setScope('nearest')}
        />
      )}
      {listedPoints.length > rowLimit && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
      <HelpLink articleId="find-hunting-fishing" label="Finding places to hunt and fish" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  scopes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 12 },
});
