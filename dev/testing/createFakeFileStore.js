import { createHash } from 'node:crypto';

import { createBboxRing } from '../../src/geo/bbox';

/** Returns a square parcel that fills `bbox`. */
export function createParcel(id, bbox, properties = {}) {
  return {
    type: 'Feature',
    id,
    properties: { accessType: 'conservationLand', ...properties },
    geometry: { type: 'Polygon', coordinates: [createBboxRing(bbox)] },
  };
}

export function createPoint(id, coordinates, properties = {}) {
  return { type: 'Feature', id, properties, geometry: { type: 'Point', coordinates } };
}

export function createCollection(features) {
  return { type: 'FeatureCollection', features };
}

/**
 * An in-process file store. `files` maps a path to JSON content, to raw text, to an HTTP status,
 * or to a function of the request's `init` that returns a `Response`.
 */
export function createFakeFileStore() {
  const manifest = { formatVersion: 1, layers: [], regions: [] };
  const files = new Map([['manifest.json', manifest]]);
  const requestedPaths = [];

  async function fetch(url, init) {
    const path = new URL(url).pathname.slice(1);
    requestedPaths.push(path);
    const file = files.get(path) ?? 404;
    if (typeof file === 'function') return file(init);
    if (typeof file === 'number') return new Response('', { status: file });
    return new Response(typeof file === 'string' ? file : JSON.stringify(file));
  }

  function publishPartition({ features, bbox, minZoom = 12 }) {
    const text = JSON.stringify(createCollection(features));
    const url = `partitions/${createHash('sha1').update(text).digest('hex')}.geojson`;
    files.set(url, text);
    return { url, bbox, minZoom, byteCount: text.length };
  }

  /** Publishes a layer version and returns its manifest entry with its `partitions`. */
  function publishLayer({ id, version = 1, features = [], partitions, ...description }) {
    const entry = { id, version, url: `${id}-${version}.geojson`, ...description };
    files.set(entry.url, createCollection(features));
    const index = partitions?.map(publishPartition);
    if (index) {
      entry.partitionIndexUrl = `${id}-${version}-index.json`;
      files.set(entry.partitionIndexUrl, { partitions: index });
    }
    manifest.layers = [...manifest.layers.filter((other) => other.id !== id), entry];
    return { ...entry, partitions: index };
  }

  return { manifest, files, requestedPaths, fetch, publishLayer };
}
