import { use, useEffect, useLayoutEffect, useRef } from 'react';

import { EMPTY_COLLECTION } from '../../../src/geo/emptyCollection';
import { MapInstanceContext } from './MapInstanceContext';

async function addImage(map, name, asset) {
  // On the web `require` always resolves to the 1x file; a phone picks the denser one.
  const image = new Image();
  image.src = asset.uri.replace(/\.png(?=$|\?)/, '@2x.png');
  await image.decode();
  if (map.style && !map.hasImage(name)) map.addImage(name, image, { pixelRatio: 2 });
}

function addSource(map, id, cluster) {
  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
  };
  map.addSource(id, { type: 'geojson', data: EMPTY_COLLECTION, ...clusterOptions });
}

function updateLayer(map, layer, previousLayer) {
  const listNames = (group) => Object.keys({ ...previousLayer[group], ...layer[group] });
  listNames('paint').forEach((name) => map.setPaintProperty(layer.id, name, layer.paint?.[name]));
  listNames('layout').forEach((name) =>
    map.setLayoutProperty(layer.id, name, layer.layout?.[name]),
  );
  map.setFilter(layer.id, layer.filter);
  map.setLayerZoomRange(layer.id, layer.minzoom, layer.maxzoom);
}

// MapLibre React Native throws on null or undefined anywhere in `paint` or `layout`.
function assertNoNullValue({ id, paint = {}, layout = {} }) {
  JSON.stringify({ paint, layout }, (key, value) => {
    if (value === null || value === undefined)
      throw new Error(`Layer "${id}" has ${value} at "${key}".`);
    return value;
  });
}

function updateLayers(map, sourceId, layers, previousLayers) {
  previousLayers
    .filter(({ id }) => !layers.some((layer) => layer.id === id))
    .forEach(({ id }) => map.removeLayer(id));
  for (const { beforeId, ...layer } of layers) {
    assertNoNullValue(layer);
    const previousLayer = previousLayers.find(({ id }) => id === layer.id);
    if (previousLayer) {
      updateLayer(map, layer, previousLayer);
    } else {
      // The JSON round trip drops undefined values, which the style validator rejects.
      map.addLayer(JSON.parse(JSON.stringify({ ...layer, source: sourceId })), beforeId);
    }
  }
}

/** The browser stand-in for `NativeMapOverlay`. As on a phone, `cluster` is read once. */
export default function BrowserMapOverlay({ id, data, cluster, images, layers }) {
  const map = use(MapInstanceContext);
  const clusterRef = useRef(cluster);
  const addedLayersRef = useRef([]);

  useLayoutEffect(() => {
    addSource(map, id, clusterRef.current);
    return () => {
      updateLayers(map, id, [], addedLayersRef.current);
      addedLayersRef.current = [];
      map.removeSource(id);
    };
  }, [map, id]);

  useLayoutEffect(() => {
    updateLayers(map, id, layers, addedLayersRef.current);
    addedLayersRef.current = layers;
  }, [map, id, layers]);

  useLayoutEffect(() => {
    map.getSource(id).setData(data ?? EMPTY_COLLECTION);
  }, [map, id, data]);

  useEffect(() => {
    Object.entries(images ?? {})
      .filter(([name]) => !map.hasImage(name))
      .forEach(([name, asset]) => addImage(map, name, asset));
  }, [map, images]);

  return null;
}
