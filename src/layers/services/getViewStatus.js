import { containsBbox, scaleBbox } from '../../geo/bbox';
import { isLayerListed } from './layerVersions';
import { listMissingFiles, listUncoveredBboxes, selectViewFiles } from './selectLayerFiles';

const CENTER_SCALE = 0.01;

function getAbsentLayerStatus(contents, layerId, isSynchronizing) {
  if (contents.manifest && !isLayerListed(contents, layerId)) return 'notListed';
  return isSynchronizing ? 'loading' : 'notStored';
}

function isIncomplete(selection) {
  return selection.isFallback || selection.missingBboxes.length > 0;
}

function isCenterStored(contents, layerId, { bbox, zoom }) {
  const selection = selectViewFiles(contents, layerId, scaleBbox(bbox, CENTER_SCALE), zoom);
  return selection.files.length > 0 && !isIncomplete(selection);
}

function getCoverageStatus({ layerVersion, levelIndex }, view, hasShapes) {
  const uncoveredBboxes = listUncoveredBboxes(layerVersion, view.bbox);
  const isGeneralised = levelIndex > 0;
  if (uncoveredBboxes.length === 0) return isGeneralised ? 'generalised' : 'complete';
  const isOutside = uncoveredBboxes.some((bbox) => containsBbox(bbox, view.bbox));
  if (isOutside && !hasShapes) return 'notCovered';
  return isGeneralised ? 'generalisedWithGaps' : 'partlyCovered';
}

/**
 * Says how completely `view` shows a layer:
 * - `complete`, or `generalised` as the zoom calls for;
 * - `partlyCovered`, `generalisedWithGaps` or `notCovered`: outside the publisher's coverage;
 * - `loading`, `partlyStored` or `storedAtCenter`: gaps, or a coarser level than the zoom's;
 * - `notStored` or `notListed`: there is no version to draw.
 */
export function getViewStatus(contents, layerId, view, { isSynchronizing, canRequest, hasShapes }) {
  const selection = selectViewFiles(contents, layerId, view.bbox, view.zoom);
  if (!selection) return getAbsentLayerStatus(contents, layerId, isSynchronizing);
  if (isIncomplete(selection)) {
    const missingFiles = listMissingFiles(contents, layerId, view.bbox, view.zoom);
    if (missingFiles.some(canRequest)) return 'loading';
    return isCenterStored(contents, layerId, view) ? 'storedAtCenter' : 'partlyStored';
  }
  return getCoverageStatus(selection, view, hasShapes);
}
