import PointLayers from './PointLayers';
import TrackLayers from './TrackLayers';

export default function RecreationLayers() {
  return (
    <>
      <TrackLayers />
      <PointLayers layerId="recSpots" />
      <PointLayers layerId="riverCoast" />
      <PointLayers layerId="huts" />
    </>
  );
}
