import { containsBbox } from '../../geo/bbox';
import { isLayerListed } from './layerVersions';
import { listMissingFiles, listUncoveredBboxes, selectViewFiles } from './selectLayerFiles';

function getAbsentLayerStatus(contents, layerId, isSynchronizing) {
  if (contents.manifest && !isLayerListed(contents, layerId)) return 'notListed';
  return isSynchronizing ? 'loading' : 'notStored';
}

/**
 * Says how completely `view` shows a layer: `complete`, `generalised` (by design, at this zoom),
 * `notCovered` or `partlyCovered` (outside the publisher's coverage), `loading`, `partlyStored`
 * (gaps, or a coarser level than the zoom calls for), `notStored` or `notListed`.
 */
export function getViewStatus(contents, layerId, view, { isSynchronizing, canRequest }) {
  const selection = selectViewFiles(contents, layerId, view.bbox, view.zoom);
  if (!selection) return getAbsentLayerStatus(contents, layerId, isSynchronizing);
  if (selection.isFallback || selection.missingBboxes.length > 0) {
    const missingFiles = listMissingFiles(contents, layerId, view.bbox, view.zoom);
    return missingFiles.some(canRequest) ? 'loading' : 'partlyStored';
  }
  const uncoveredBboxes = listUncoveredBboxes(selection.layerVersion, view.bbox);
  if (uncoveredBboxes.some((bbox) => containsBbox(bbox, view.bbox))) return 'notCovered';
  if (selection.levelIndex > 0) return 'generalised';
  return uncoveredBboxes.length > 0 ? 'partlyCovered' : 'complete';
}
