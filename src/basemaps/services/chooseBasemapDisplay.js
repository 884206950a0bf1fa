import { containsPoint, intersectsBbox, subtractBboxes } from '../../geo/bbox';
import { DEFAULT_BASEMAP_ID, getBasemap } from '../basemapCatalogue';
import { TILESETS } from '../tilesets';

const EDGE_SCORE = 1;
const CENTRE_SCORE = 2;
const STORED_BASEMAP_IDS = { vector: DEFAULT_BASEMAP_ID, imagery: 'imagery' };

/** Returns the zoom of the tiles that the map requests from `tilesetId` at map `zoom`. */
export function getTileZoom(tilesetId, zoom) {
  const { sourceType, zoomOffset, maxZoom } = TILESETS[tilesetId];
  const integerZoom = sourceType === 'raster' ? Math.round(zoom) : Math.floor(zoom);
  return Math.min(maxZoom, integerZoom + zoomOffset);
}

/** Describes what the stored areas of a basemap offer in `viewport`; `score` 0 is nothing. */
function assessStoredTiles(basemapId, { storedAreas, styles, viewport }) {
  const { tilesetId, onlineOnly } = getBasemap(basemapId);
  const areas = storedAreas.filter(
    (area) => area.tilesetId === tilesetId && intersectsBbox(area.bbox, viewport.bbox),
  );
  if (onlineOnly || !styles[basemapId] || areas.length === 0) {
    return { basemapId, score: 0, coveredZoom: -1, storedMaxZoom: null };
  }
  const centralAreas = areas.filter((area) => containsPoint(area.bbox, viewport.center));
  const coversViewAt = (tileZoom) => {
    const bboxes = areas.filter((area) => area.maxZoom >= tileZoom).map((area) => area.bbox);
    return subtractBboxes(viewport.bbox, bboxes).length === 0;
  };
  const maxZooms = areas.map((area) => area.maxZoom);
  // The deepest zoom that leaves no gap in the view: a missing vector tile is blank.
  const coveredZoom = Math.max(-1, ...maxZooms.filter(coversViewAt));
  const fallbackZoom =
    centralAreas.length > 0
      ? Math.max(...centralAreas.map((area) => area.maxZoom))
      : Math.min(...maxZooms);
  return {
    basemapId,
    score: centralAreas.length > 0 ? CENTRE_SCORE : EDGE_SCORE,
    coveredZoom,
    storedMaxZoom: coveredZoom >= 0 ? coveredZoom : fallbackZoom,
  };
}

function isProviderUnusable({ isOnline, providerStatus, hasLoadError, styles, basemapId }) {
  const hasStyleFailed = hasLoadError && !styles[basemapId];
  return !isOnline || ['slow', 'failing'].includes(providerStatus) || hasStyleFailed;
}

function chooseStoredTiles(input) {
  const chosenTiles = assessStoredTiles(input.basemapId, input);
  if (!isProviderUnusable(input)) return chosenTiles;
  const siblingId = STORED_BASEMAP_IDS[getBasemap(input.basemapId).tilesetId];
  return [siblingId, ...Object.values(STORED_BASEMAP_IDS)]
    .map((basemapId) => assessStoredTiles(basemapId, input))
    .reduce((best, tiles) => (tiles.score > best.score ? tiles : best), chosenTiles);
}

/**
 * Decides which basemap the map shows in `viewport`, and from where.
 *
 * Stored tiles show when they cover the view in enough detail, and wherever there are any unless the
 * provider answers without errors. When it is unusable, a stored basemap replaces one that is not.
 * Returns `{ basemapId, isStored, isCovered, storedMaxZoom, isOutlineVisible }`.
 */
export function chooseBasemapDisplay(input) {
  const { basemapId, score, coveredZoom, storedMaxZoom } = chooseStoredTiles(input);
  const isProviderAnswering =
    input.isOnline && input.providerStatus === 'answering' && !input.hasLoadError;
  const tileZoom = getTileZoom(getBasemap(basemapId).tilesetId, input.viewport.zoom);
  const isStored = coveredZoom >= tileZoom || (score > 0 && !isProviderAnswering);
  // A region stores a screen's width of tiles around its bbox, so holding the centre is enough.
  const isCovered = isStored && score === CENTRE_SCORE;
  const hasProviderTiles = isProviderAnswering && basemapId in input.styles;
  return {
    basemapId,
    isStored,
    isCovered,
    storedMaxZoom,
    // The coarse outline would add false land along the coast where real tiles are drawn.
    isOutlineVisible: !isCovered && !hasProviderTiles,
  };
}
