import { GeoJSONSource, Images, Layer } from '@maplibre/maplibre-react-native';
import { File, Paths } from 'expo-file-system';
import { memo, use, useCallback, useMemo } from 'react';

import { EMPTY_COLLECTION } from '../geo/emptyCollection';
import { SourceRegistryContext } from './SourceRegistryContext';

/**
 * Returns the URI of a file that holds an empty collection. Android parses inline GeoJSON in the
 * background, so a late inline placeholder would replace the file that followed it.
 */
function createPlaceholderData() {
  const text = JSON.stringify(EMPTY_COLLECTION);
  const file = new File(Paths.document, 'empty-collection.geojson');
  try {
    if (!file.size) file.write(text);
    return file.uri;
  } catch (error) {
    console.warn(`Writing "${file.name}" failed: ${error.message}`);
    return text;
  }
}

function serializeData(data) {
  if (data === null) return createPlaceholderData();
  return typeof data === 'string' ? data : JSON.stringify(data);
}

function NativeMapOverlay({ id, data, cluster, images, layers }) {
  const sources = use(SourceRegistryContext);
  // `GeoJSONSource` would stringify an object again on every render.
  const dataText = useMemo(() => serializeData(data), [data]);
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

/** A GeoJSON source with its layers and images. `data` is a file URI, a GeoJSON object or `null`. */
export default memo(NativeMapOverlay);
