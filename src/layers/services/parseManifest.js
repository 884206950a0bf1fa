import { z } from 'zod';

import { parseValidItems, parseWithSchema } from '../../fileStore/parseWithSchema';
import { LAYER_IDS } from '../layerDefinitions';

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);
const bboxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine((bbox) => bbox[0] <= bbox[2] && bbox[1] <= bbox[3], 'minimum exceeds maximum');
const textSchema = z.string().min(1);
const versionSchema = z.int().positive();
const zoomSchema = z.int().min(0).max(24);
const byteCountSchema = z.int().nonnegative();

/** Makes a descriptive field optional and ignores a bad value, which must not block an update. */
const ignoreInvalid = (schema) => schema.optional().catch(undefined);

const layerSchema = z.object({
  id: z.enum(LAYER_IDS),
  version: versionSchema,
  url: textSchema,
  partitionIndexUrl: textSchema.nullish(),
  coverage: z.array(bboxSchema).nullish(),
  byteCount: ignoreInvalid(byteCountSchema),
  dataDate: ignoreInvalid(z.union([z.iso.date(), z.iso.datetime({ offset: true })])),
  bbox: ignoreInvalid(bboxSchema),
  name: ignoreInvalid(textSchema),
  sourceBody: ignoreInvalid(textSchema),
  attribution: ignoreInvalid(textSchema),
  licence: ignoreInvalid(textSchema),
  regionOnly: ignoreInvalid(textSchema),
  fieldLabels: ignoreInvalid(z.record(z.string(), textSchema)),
});

const regionSchema = z
  .object({
    id: textSchema,
    name: textSchema,
    description: ignoreInvalid(textSchema),
    bbox: bboxSchema,
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
  })
  .refine((region) => region.minZoom <= region.maxZoom);

const manifestSchema = z.object({
  formatVersion: z.literal(1).optional(),
  layers: z
    .array(z.looseObject({ id: textSchema }))
    .transform((layers) => layers.filter((layer) => LAYER_IDS.includes(layer.id)))
    .pipe(z.array(layerSchema))
    .refine(
      (layers) => new Set(layers.map((layer) => layer.id)).size === layers.length,
      'duplicate layer id',
    ),
  regions: z
    .array(z.unknown())
    .catch([])
    .transform((regions) => parseValidItems(regionSchema, regions)),
  searchIndex: ignoreInvalid(
    z.object({
      version: versionSchema,
      url: textSchema,
      byteCount: ignoreInvalid(byteCountSchema),
      attribution: ignoreInvalid(textSchema),
      licence: ignoreInvalid(textSchema),
    }),
  ),
});

const partitionSchema = z.object({
  url: textSchema,
  bbox: bboxSchema,
  minZoom: zoomSchema,
  byteCount: byteCountSchema,
});

// With no partition, the generalised overview would be read as full detail.
const partitionIndexSchema = z.object({ partitions: z.array(partitionSchema).min(1) });

/**
 * Validates manifest.json. Unknown layers and bad catalogue regions are dropped. A bad entry for a
 * known layer rejects the manifest, because dropping the entry would hide the layer.
 */
export function parseManifest(content) {
  return parseWithSchema(manifestSchema, content, 'manifest.json');
}

/** Validates a partition index and returns its partitions. */
export function parsePartitionIndex(content) {
  return parseWithSchema(partitionIndexSchema, content, 'The partition index').partitions;
}
