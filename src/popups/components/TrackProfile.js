import ElevationProfile from '../../elevation/components/ElevationProfile';
import LoadingState from '../../ui/LoadingState';
import { useDetailRequest } from '../hooks/useDetailRequest';
import { getFeatureCoordinates } from '../services/getFeatureCoordinates';

/** A track's elevation profile. A generalised line is too short, so its detail is fetched first. */
export default function TrackProfile({ layer, feature }) {
  const { id, geometry, isGeneralised } = feature;
  const isFetching = useDetailRequest(
    layer.id,
    isGeneralised ? getFeatureCoordinates(feature) : null,
  );
  if (isFetching) return <LoadingState message="Loading the track…" />;
  const cacheKey = [id, layer.version, isGeneralised ? 'generalised' : 'full'].join('/');
  return <ElevationProfile cacheKey={cacheKey} geometry={geometry} />;
}
