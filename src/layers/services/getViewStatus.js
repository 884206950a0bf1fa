import { containsBbox, scaleBbox } from '../../geo/bbox';
import { isLayerListed } from './layerVersions';
import { listUncoveredBboxes, selectViewFiles } from './selectLayerFiles';

const CENTER_SCALE = 0.01;

function getAbsentLayerStatus(contents, layerId, isSynchronizing) {
  if (contents.manifest && !isLayerListed(contents, layerId)) return 'notListed';
  return isSynchronizing ? 'loading' : 'notStored';
}

function isIncomplete(selection) {
  return selection.isFallback || selection.missingBboxes.length > 0;
}

function isCenterStored(contents, layerId, { bbox, zoom }) {
  const centerView = { bbox: scaleBbox(bbox, CENTER_SCALE), zoom };
  const selection = selectViewFiles(contents, layerId, centerView);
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
 * - `complete`, or `generalised` when zooming in on the centre shows more detail;
 * - `partlyCovered`, `generalisedWithGaps` or `notCovered`: outside the publisher's coverage;
 * - `loading` or `partlyStored`: gaps, or a coarser level than the zoom's;
 * - `storedAtCenter`: gaps away from the centre only;
 * - `notStored` or `notListed`: there is no version to draw.
 */
export function getViewStatus(contents, layerId, view, { isSynchronizing, hasShapes }) {
  const selection = selectViewFiles(contents, layerId, view);
  if (!selection) return getAbsentLayerStatus(contents, layerId, isSynchronizing);
  if (isIncomplete(selection)) {
    if (view.isLoading) return 'loading';
    if (!isCenterStored(contents, layerId, view)) return 'partlyStored';
    if (selection.missingBboxes.length > 0) return 'storedAtCenter';
  }
  return getCoverageStatus(selection, view, hasShapes);
}
