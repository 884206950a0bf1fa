import fs from 'node:fs';
import path from 'node:path';
import { publishFileStore } from '../../publisher/publishFileStore';
import { createAccessFeatures } from './accessFeatures';
import { createNews } from './createNews';
import { createHuntFishFeatures } from './huntFishFeatures';
import { createHutFeatures } from './hutFeatures';
import { DISTRICT_BBOX, VALLEY_BBOX } from './landmarks';
import { writePhotos } from './photos';
import { convertToBbox } from './projection';
import { createCollection } from './shapes';
import {
  createGazetteerFeatures,
  createRecreationSpotFeatures,
  createRiverCoastFeatures,
} from './spotFeatures';
import { createTrackFeatures } from './trackFeatures';

const DATA_DATE = '2026-11-02';
const CREDITS = { sourceBody: 'Sample data', attribution: 'Sample data, not a real place' };
// Far below the publisher's default, so that this small layer is partitioned like the national one.
const ACCESS_PARTITION_BYTE_COUNT = 35000;
const REGIONS = [
  {
    id: 'waititoki-valley',
    name: 'Waitītoki Valley',
    description: 'The road end, Whio Forks Hut and the lower forest park',
    bbox: VALLEY_BBOX,
    minZoom: 10,
    maxZoom: 14,
  },
  {
    id: 'pukohu-range',
    name: 'Pūkohu Range',
    description: 'Every hut, track and hunting block in the range',
    bbox: convertToBbox(-10, -2, 8, 9),
    minZoom: 8,
    maxZoom: 15,
  },
  {
    id: 'koura-coast',
    name: 'Kōura Coast',
    description: 'The lower river, the cycle trail and the beaches',
    bbox: convertToBbox(1, -8, 10, 0),
    minZoom: 10,
    maxZoom: 14,
  },
];

/** Writes the district's GeoJSON to `inputDirectory` and publishes it to `outputDirectory`. */
export async function writeSampleStore(inputDirectory, outputDirectory) {
  const writeSources = (name, features) => {
    const file = `${name}.geojson`;
    const rows = features.map((feature, index) => ({ ...feature, id: `${name}-${index + 1}` }));
    fs.writeFileSync(path.join(inputDirectory, file), JSON.stringify(createCollection(rows)));
    return [{ file }];
  };
  const createLayer = (id, features, options) => ({
    id,
    sources: writeSources(id, features),
    dataDate: DATA_DATE,
    ...CREDITS,
    ...options,
  });
  const config = {
    layers: [
      createLayer('publicAccess', createAccessFeatures(), {
        coverage: [DISTRICT_BBOX],
        partitionByteCount: ACCESS_PARTITION_BYTE_COUNT,
      }),
      createLayer('huntFish', createHuntFishFeatures()),
      createLayer('huts', createHutFeatures()),
      createLayer('tracks', createTrackFeatures()),
      createLayer('riverCoast', createRiverCoastFeatures()),
      createLayer('recSpots', createRecreationSpotFeatures()),
    ],
    regions: REGIONS,
    news: createNews(Date.now()),
    gazetteer: { sources: writeSources('gazetteer', createGazetteerFeatures()) },
  };
  await publishFileStore({ config, inputDirectory, outputDirectory });
  await writePhotos(outputDirectory);
}
