import { useApp } from '../../app/useApp';
import { getCoordinatesBbox } from '../../geo/bbox';
import { useLayerQuery } from '../../layers/hooks/useLayerQuery';
import Button from '../../ui/Button';
import Text from '../../ui/Text';

async function queryRegionBbox(layers) {
  const points = await layers.listPoints('riverCoast');
  if (points.length === 0) return null;
  return getCoordinatesBbox(points.map((point) => point.geometry.coordinates));
}

/** Moves the map to the one region that the river and coastal layer covers. */
export default function ShowRegionButton() {
  const { map } = useApp();
  const { status, value: bbox } = useLayerQuery(queryRegionBbox);

  function showRegion() {
    map.closeSheet();
    map.showBounds(bbox);
  }

  if (status === 'loading') return null;
  if (!bbox) return <Text variant="secondary">No region’s data is on this phone yet.</Text>;
  return (
    <Button
      variant="secondary"
      icon="scan-outline"
      label="Go to that region"
      onPress={showRegion}
    />
  );
}
