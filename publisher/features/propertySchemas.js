import { z } from 'zod';

import { ACCESS_TYPES } from '../../src/access/accessTypes';
import { isWebUrl } from '../../src/fileStore/isWebUrl';

export const ACCESS_TYPE_IDS = ACCESS_TYPES.map(({ id }) => id);
export const webUrlSchema = z.string().refine(isWebUrl, 'expected an http or https URL');

const textSchema = z.coerce.string();
const countSchema = z.coerce.number().int().nonnegative();
const listSchema = z.preprocess((value) => [value].flat(), z.array(textSchema));

const createSchema = (requiredShape, optionalShape = {}) =>
  z
    .looseObject({
      title: textSchema,
      description: textSchema,
      webUrl: webUrlSchema,
      photoUrls: z.array(webUrlSchema),
      facilities: listSchema,
      activities: listSchema,
      species: listSchema,
      isClosed: z.boolean(),
      ...optionalShape,
    })
    .partial()
    .extend(requiredShape);

const createCategorySchema = (categories, optionalShape) =>
  createSchema({ category: z.enum(categories.split(' ')) }, optionalShape);

/** The properties of each layer by geometry kind. A layer accepts only the kinds listed here. */
export const PROPERTY_SCHEMAS = {
  publicAccess: { polygon: createSchema({ accessType: z.enum(ACCESS_TYPE_IDS) }) },
  huntFish: {
    point: createCategorySchema('hunting fishing both'),
    polygon: createSchema(
      {
        category: z.literal('huntingArea'),
        huntingStatus: z.enum(['permitted', 'restricted', 'prohibited']),
      },
      { blockType: z.enum(['ordinary', 'roar', 'ballotedRoar', 'rha']) },
    ),
  },
  huts: { point: createCategorySchema('hut campsite', { bunks: countSchema, sites: countSchema }) },
  tracks: { line: createCategorySchema('nationalTrail cycleTrail conservation council') },
  riverCoast: { point: createCategorySchema('river lake coast') },
  recSpots: {
    point: createCategorySchema('picnic swimming viewpoint boatRamp climbing mountainBiking other'),
  },
};

export const LAYER_IDS = Object.keys(PROPERTY_SCHEMAS);

export const GAZETTEER_SCHEMAS = { point: createSchema({ title: textSchema, kind: textSchema }) };
