import newZealandOutline from '../../../assets/new-zealand-outline.json';
import { getAnchorLayerId, SLOTS_ABOVE_LABELS, SLOTS_BELOW_LABELS } from '../../map/layerSlots';
import { MAP_FONTS } from '../../map/mapFonts';
import { MAP_COLORS } from '../../ui/theme';
import { getTileNameTemplate, getTilesetDirectory } from '../tilesets';
import { getSpritePath } from './createStyleRepository';
import { GLYPH_DIRECTORY } from './installGlyphs';

export const OUTLINE_SOURCE_ID = 'outline';
export const STORED_SOURCE_ID = 'stored';

const EMPTY_STYLE = { sources: {}, layers: [] };
const SEA_LAYER = { id: 'sea', type: 'background', paint: { 'background-color': MAP_COLORS.sea } };
const OUTLINE_LAYER = {
  id: 'outline-land',
  type: 'fill',
  source: OUTLINE_SOURCE_ID,
  paint: { 'fill-color': MAP_COLORS.land, 'fill-outline-color': MAP_COLORS.coast },
};

function createAnchorLayer(slot) {
  return { id: getAnchorLayerId(slot), type: 'background', layout: { visibility: 'none' } };
}

function chooseBundledFont(providerFont) {
  const fontName = JSON.stringify(providerFont ?? '');
  if (fontName.includes('Italic')) return MAP_FONTS.italic;
  return /Bold|Black/.test(fontName) ? MAP_FONTS.bold : MAP_FONTS.regular;
}

const isLabelLayer = (layer) => layer.layout?.['text-field'] !== undefined;

function applyBundledFont(layer) {
  const font = chooseBundledFont(layer.layout['text-font']);
  return { ...layer, layout: { ...layer.layout, 'text-font': font } };
}

/** Gives each layer of the style's one tile source a copy that reads the stored tiles. */
function addStoredLayers({ sources, layers }, tileTemplate, storedMaxZoom) {
  const [providerSource] = Object.values(sources);
  const storedSource = { ...providerSource, tiles: [tileTemplate], maxzoom: storedMaxZoom };
  const createStoredLayer = (layer) => ({
    ...layer,
    id: `${layer.id}-stored`,
    source: STORED_SOURCE_ID,
  });
  return {
    sources: { ...sources, [STORED_SOURCE_ID]: storedSource },
    layers: layers.flatMap((layer) => (layer.source ? [layer, createStoredLayer(layer)] : [layer])),
  };
}

/**
 * Builds the style that the map loads: sea, the country's outline, the provider's layers, and an
 * anchor for each overlay slot, with labels between them. Glyphs and sprites come from files.
 * Without `providerStyle` only the outline draws; without `storedMaxZoom` no layer reads stored tiles.
 */
export function assembleMapStyle({ basemap, providerStyle, storedMaxZoom, getUri }) {
  const style = providerStyle ?? EMPTY_STYLE;
  const tilesetUri = getUri(getTilesetDirectory(basemap.tilesetId));
  const tileTemplate = `${tilesetUri}/${getTileNameTemplate(basemap.tilesetId)}`;
  const { sources, layers } =
    storedMaxZoom === null ? style : addStoredLayers(style, tileTemplate, storedMaxZoom);
  return {
    version: 8,
    glyphs: `${getUri(GLYPH_DIRECTORY)}/{fontstack}/{range}.pbf`,
    ...(style.sprite && { sprite: getUri(getSpritePath(basemap.id)) }),
    sources: { ...sources, [OUTLINE_SOURCE_ID]: { type: 'geojson', data: newZealandOutline } },
    layers: [
      SEA_LAYER,
      ...layers.filter((layer) => !layer.source),
      OUTLINE_LAYER,
      ...layers.filter((layer) => layer.source && !isLabelLayer(layer)),
      ...SLOTS_BELOW_LABELS.map(createAnchorLayer),
      ...layers.filter(isLabelLayer).map(applyBundledFont),
      ...SLOTS_ABOVE_LABELS.map(createAnchorLayer),
    ],
  };
}
