import { isLayerListed } from './layerVersions';
import { listMissingFiles, listUncoveredBboxes, selectViewFiles } from './selectLayerFiles';

function getAbsentLayerStatus(contents, layerId, isSynchronizing) {
  if (contents.manifest && !isLayerListed(contents, layerId)) return 'notListed';
  return isSynchronizing ? 'loading' : 'notStored';
}

/**
 * Says how completely `view` shows a layer: `complete`, `generalised` (by design, at this zoom),
 * `notCovered` (partly or wholly outside the publisher's coverage), `loading`, `partlyStored`
 * (gaps, or a coarser level than the zoom calls for), `notStored` or `notListed`.
 */
export function getViewStatus(contents, layerId, view, { isSynchronizing, canRequest }) {
  const selection = selectViewFiles(contents, layerId, view.bbox, view.zoom);
  if (!selection) return getAbsentLayerStatus(contents, layerId, isSynchronizing);
  if (selection.isFallback || selection.missingBboxes.length > 0) {
    const missingFiles = listMissingFiles(contents, layerId, view.bbox, view.zoom);
    return missingFiles.some(canRequest) ? 'loading' : 'partlyStored';
  }
  if (selection.levelIndex > 0) return 'generalised';
  const isCovered = listUncoveredBboxes(selection.layerVersion, view.bbox).length === 0;
  return isCovered ? 'complete' : 'notCovered';
}
