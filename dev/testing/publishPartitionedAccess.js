import { createParcel } from './createFakeFileStore';

export const WEST_BBOX = [175, -40, 175.1, -39.9];
export const EAST_BBOX = [176, -40, 176.1, -39.9];
export const BOTH_BBOX = [175, -40, 176.1, -39.9];

/**
 * Publishes access land as an overview, one generalised partition from zoom 9, and a west and an
 * east full-detail partition from zoom 12. Each parcel's title names its level and version.
 */
export function publishPartitionedAccess(fileStore, options = {}) {
  const { version = 1, westVersion = version, eastVersion = version, ...description } = options;
  const createPartition = (id, bbox, title, minZoom) => ({
    bbox,
    minZoom,
    features: [createParcel(id, bbox, { title })],
  });
  const { partitions } = fileStore.publishLayer({
    id: 'publicAccess',
    version,
    features: [createParcel('west', BOTH_BBOX, { title: `overview ${version}` })],
    partitions: [
      createPartition('west', BOTH_BBOX, `generalised ${version}`, 9),
      createPartition('west', WEST_BBOX, `west ${westVersion}`, 12),
      createPartition('east', EAST_BBOX, `east ${eastVersion}`, 12),
    ],
    ...description,
  });
  const [generalised, west, east] = partitions;
  return { generalised, west, east };
}

export const listTitles = (features) => features.map((feature) => feature.properties.title);
