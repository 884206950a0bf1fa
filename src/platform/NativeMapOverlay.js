import { GeoJSONSource, Images, Layer } from '@maplibre/maplibre-react-native';
import { memo, use, useCallback, useMemo } from 'react';

import { SourceRegistryContext } from './SourceRegistryContext';

// iOS does not accept the style specification's short form, in which the reducer is an operator.
function expandClusterProperties(properties = {}) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, [reducer, mapper]]) => [
      name,
      [Array.isArray(reducer) ? reducer : [reducer, ['accumulated'], ['get', name]], mapper],
    ]),
  );
}

function NativeMapOverlay({ id, data, cluster, images, layers }) {
  const sources = use(SourceRegistryContext);
  // `GeoJSONSource` would stringify an object again on every render.
  const dataText = useMemo(() => (typeof data === 'string' ? data : JSON.stringify(data)), [data]);
  const registerSource = useCallback(
    (source) => {
      sources.set(id, source);
      return () => sources.delete(id);
    },
    [sources, id],
  );
  const clusterProps = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
    clusterProperties: expandClusterProperties(cluster.properties),
  };

  return (
    <>
      {images && <Images images={images} />}
      <GeoJSONSource ref={registerSource} id={id} data={dataText} {...clusterProps}>
        {layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </>
  );
}

/** A GeoJSON source with its layers and images. `data` is a file URI or a GeoJSON object. */
export default memo(NativeMapOverlay);
