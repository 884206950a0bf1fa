import { z } from 'zod';

import { intersectsBbox } from '../../src/geo/bbox';
import { TERRITORY_BBOXES } from '../../src/geo/territory';
import { getLayerDefinition } from '../../src/layers/layerDefinitions';
import { LAYER_IDS, PROPERTY_SCHEMAS, webUrlSchema } from '../features/propertySchemas';
import { formatIssues, PublishError } from '../PublishError';

const NEWS_KINDS = ['release', 'layer', 'basemap', 'offlineData', 'warning', 'alert', 'survey'];

const textSchema = z.string().min(1);
const scalarSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const zoomSchema = z.int().min(0).max(16);
const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-85).max(85);

const bboxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(
    ([minLon, minLat, maxLon, maxLat]) => minLon < maxLon && minLat < maxLat,
    'expected [minLon, minLat, maxLon, maxLat] with each minimum below its maximum',
  )
  .refine(
    (bbox) => TERRITORY_BBOXES.some((territoryBbox) => intersectsBbox(territoryBbox, bbox)),
    'expected a bbox in New Zealand, where latitudes are negative',
  );

const patternSchema = z.string().transform((source, context) => {
  try {
    return new RegExp(source, 'gi');
  } catch (error) {
    context.addIssue(error.message);
    return z.NEVER;
  }
});

const conditionSchema = z.record(textSchema, patternSchema);

const ruleSchema = z.preprocess(
  (rule) => (typeof rule === 'string' ? { from: rule } : rule),
  z
    .strictObject({
      when: conditionSchema.optional(),
      from: textSchema.optional(),
      template: textSchema.optional(),
      value: z.union([scalarSchema, z.array(z.string())]).optional(),
      split: patternSchema.optional(),
      extract: patternSchema.optional(),
      omit: patternSchema.optional(),
      case: z.enum(['title', 'sentence', 'lower']).optional(),
      replace: z.array(z.tuple([patternSchema, z.string()])).default([]),
      map: z.record(z.string(), scalarSchema).optional(),
    })
    .refine(
      (rule) => ['from', 'template', 'value'].filter((key) => key in rule).length === 1,
      'expected exactly one of "from", "template" and "value"',
    ),
);

const createListSchema = (itemSchema) =>
  z.preprocess((value) => [value].flat(), z.array(itemSchema).min(1));

const createUniqueListSchema = (itemSchema) =>
  z.array(itemSchema).superRefine((items, context) => {
    items.forEach(({ id }, index) => {
      if (items.findIndex((item) => item.id === id) === index) return;
      context.addIssue({ code: 'custom', path: [index, 'id'], message: `duplicate id "${id}"` });
    });
  });

const rulesSchema = createListSchema(ruleSchema);

const exclusionSchema = z
  .strictObject({
    when: conditionSchema.optional(),
    unless: conditionSchema.optional(),
    reason: textSchema,
    suppressDuplicates: z.boolean().default(false),
  })
  .refine(({ when, unless }) => when || unless, 'expected "when" or "unless"');

const sourceSchema = z.strictObject({
  file: createListSchema(textSchema),
  crs: z.enum(['WGS84', 'NZTM2000']).default('WGS84'),
  coordinateFields: z.tuple([textSchema, textSchema]).optional(),
  delimiter: textSchema.default(','),
  idField: textSchema.optional(),
  idPrefix: z.string().default(''),
  exclude: z.array(exclusionSchema).default([]),
  fields: z.record(textSchema, rulesSchema).optional(),
  photos: z
    .array(
      z.strictObject({
        list: textSchema.optional(),
        url: rulesSchema,
        credit: rulesSchema.optional(),
      }),
    )
    .default([]),
  duplicateDistanceM: z.number().positive().optional(),
  generalisedOnly: z.boolean().default(false),
});

/** Rejects a mapped property that the app never reads: a misspelt `isClosed` would hide a closure. */
function checkPropertyNames({ id, fieldLabels, sources }, context) {
  const knownNames = new Set([
    ...Object.values(PROPERTY_SCHEMAS[id]).flatMap((schema) => Object.keys(schema.shape)),
    ...Object.keys({ ...getLayerDefinition(id).fieldLabels, ...fieldLabels }),
    'photoCredits',
  ]);
  sources.forEach(({ fields = {} }, sourceIndex) => {
    for (const name of Object.keys(fields).filter((key) => !knownNames.has(key))) {
      context.addIssue({
        code: 'custom',
        path: ['sources', sourceIndex, 'fields', name],
        message: `expected a key of "fieldLabels" or one of ${[...knownNames].join(', ')}`,
      });
    }
  });
}

const layerSchema = z
  .strictObject({
    id: z.enum(LAYER_IDS),
    name: textSchema.optional(),
    sourceBody: textSchema.optional(),
    attribution: textSchema.optional(),
    licence: textSchema.optional(),
    regionOnly: textSchema.optional(),
    dataDate: z.iso.date().optional(),
    fieldLabels: z.record(textSchema, textSchema).optional(),
    coverage: z.array(bboxSchema).optional(),
    partitionByteCount: z.int().min(1000).default(1e6),
    sources: z.array(sourceSchema).min(1),
  })
  .refine(
    // Otherwise the app reports "no mapped public access" on land that it tints when zoomed out.
    ({ coverage, sources }) => coverage || !sources.some((source) => source.generalisedOnly),
    'expected "coverage" for a layer with a generalisedOnly source',
  )
  .superRefine(checkPropertyNames);

const regionSchema = z
  .strictObject({
    id: textSchema,
    name: textSchema,
    description: textSchema.optional(),
    bbox: bboxSchema,
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
  })
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, 'expected minZoom <= maxZoom');

const newsItemSchema = z
  .strictObject({
    id: textSchema,
    kind: z.enum(NEWS_KINDS),
    title: textSchema,
    body: textSchema,
    url: webUrlSchema.optional(),
    publishedAt: z.iso.datetime({
      offset: true,
      error: 'expected a time such as 2027-01-10T09:00:00+13:00',
    }),
  })
  .refine(({ kind, url }) => kind !== 'survey' || url, 'expected "url" for kind "survey"');

const configSchema = z.strictObject({
  layers: createUniqueListSchema(layerSchema).min(1),
  regions: createUniqueListSchema(regionSchema).default([]),
  news: createUniqueListSchema(newsItemSchema).default([]),
  gazetteer: z
    .strictObject({
      attribution: textSchema.optional(),
      licence: textSchema.optional(),
      localityKinds: z.array(textSchema).default(['City', 'Town']),
      sources: z.array(sourceSchema).min(1),
    })
    .optional(),
});

/** Validates `config`, applies its defaults and compiles its patterns. */
export function parseConfig(config, configName) {
  const result = configSchema.safeParse(config);
  if (!result.success) throw new PublishError(`${configName}: ${formatIssues(result.error)}`);
  return result.data;
}
