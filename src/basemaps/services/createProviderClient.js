import { z } from 'zod';

import { fetchResource } from '../../network/fetchResource';

const MAX_DOCUMENT_BYTE_COUNT = 10e6;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
export const SPRITE_SUFFIXES = ['.json', '.png', '@2x.json', '@2x.png'];
const VECTOR_TILE_JSON_PATH = 'tiles/topographic-v2/WebMercatorQuad/tile.json';
const TERRAIN_TILE_PATH = 'tiles/elevation/WebMercatorQuad/{z}/{x}/{y}.png?pipeline=terrain-rgb';

const styleSchema = z.looseObject({
  sources: z.record(z.string(), z.looseObject({ type: z.string() })),
  layers: z.array(z.looseObject({ id: z.string(), type: z.string() })).min(1),
  sprite: z.string().optional(),
});

const tileJsonSchema = z.object({
  tiles: z.array(z.string()).min(1),
  minzoom: z.number().optional(),
  maxzoom: z.number().optional(),
});

/** The provider answered, but not with the expected document: usually a captive portal. */
class InvalidDocumentError extends Error {
  constructor(url) {
    super(`GET ${url.split('?')[0]} returned an invalid document.`);
    this.name = 'InvalidDocumentError';
    this.reason = 'invalid';
  }
}

function parseDocument(bytes, schema, url) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new InvalidDocumentError(url);
  }
}

/** Reads styles, TileJSON and sprites from LINZ Basemaps. */
export function createProviderClient({ fetch, config }) {
  const keyParameter = `api=${encodeURIComponent(config.mapProviderKey)}`;

  function createUrl(path) {
    const separator = path.includes('?') ? '&' : '?';
    return `${config.mapProviderUrl}/${path}${separator}${keyParameter}`;
  }

  const settingsByPlaceholder = Object.entries({
    '{providerUrl}/': `${config.mapProviderUrl}/`,
    'api={providerKey}': keyParameter,
  });

  async function fetchBytes(url, options) {
    const limits = { ...options, maxByteCount: MAX_DOCUMENT_BYTE_COUNT };
    return (await fetchResource(fetch, url, limits)).bytes;
  }

  async function fetchDocument(url, schema, options) {
    return parseDocument(await fetchBytes(url, options), schema, url);
  }

  async function inlineTileJson({ url, ...source }, options) {
    return url ? { ...(await fetchDocument(url, tileJsonSchema, options)), ...source } : source;
  }

  return {
    terrainUrlTemplate: createUrl(TERRAIN_TILE_PATH),

    /** Returns `style` as JSON without the provider's URL and key, which a later build may change. */
    serializeStyle: (style) =>
      settingsByPlaceholder.reduce(
        (text, [placeholder, setting]) => text.replaceAll(setting, placeholder),
        JSON.stringify(style),
      ),

    /** Reverses `serializeStyle` with this build's URL and key. */
    parseStyle: (styleText) =>
      JSON.parse(
        settingsByPlaceholder.reduce(
          (text, [placeholder, setting]) => text.replaceAll(placeholder, setting),
          styleText,
        ),
      ),

    /** Returns the style with only visible layers and their sources, and TileJSON inlined. */
    async fetchStyle(stylePath, options) {
      const style = await fetchDocument(createUrl(stylePath), styleSchema, options);
      const layers = style.layers.filter((layer) => layer.layout?.visibility !== 'none');
      const sourceEntries = await Promise.all(
        Object.entries(style.sources)
          .filter(([sourceId]) => layers.some((layer) => layer.source === sourceId))
          .map(async ([sourceId, source]) => [sourceId, await inlineTileJson(source, options)]),
      );
      return { sources: Object.fromEntries(sourceEntries), layers, sprite: style.sprite };
    },

    /** Returns `{ suffix, bytes }` for each file of the sprite at `spriteUrl`. */
    fetchSpriteFiles: (spriteUrl, options) =>
      Promise.all(
        SPRITE_SUFFIXES.map(async (suffix) => {
          const url = spriteUrl.replace(/\?|$/, `${suffix}$&`);
          const bytes = await fetchBytes(url, options);
          if (suffix.endsWith('.json')) parseDocument(bytes, z.looseObject({}), url);
          else if (PNG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
            throw new InvalidDocumentError(url);
          }
          return { suffix, bytes };
        }),
      ),

    /** Resolves when the provider answers a small request that no cache can serve. */
    probeProvider: () => fetchDocument(createUrl(VECTOR_TILE_JSON_PATH), tileJsonSchema),
  };
}
