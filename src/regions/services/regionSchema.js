import { z } from 'zod';

import { nameSchema } from '../../format/userText';
import { getBasemap } from '../../basemaps/basemapCatalogue';

export const MAX_REGION_ZOOM = 16;

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-85).max(85);
const zoomSchema = z.int().min(0).max(MAX_REGION_ZOOM);

/** The settings of a new region. */
export const regionSettingsSchema = z
  .object({
    name: nameSchema,
    bbox: z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
      .refine(
        ([minLon, minLat, maxLon, maxLat]) => minLon < maxLon && minLat < maxLat,
        'Expected bbox minimums below its maximums.',
      ),
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
    basemapId: z
      .string()
      .refine(
        (basemapId) => getBasemap(basemapId)?.onlineOnly === false,
        'Expected the basemapId of a basemap that is not online-only.',
      ),
  })
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, 'Expected minZoom at most maxZoom.');
