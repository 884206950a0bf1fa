import { containsBbox } from '../../geo/bbox';
import { isLayerListed } from './layerVersions';
import { listMissingFiles, listUncoveredBboxes, selectViewFiles } from './selectLayerFiles';

function getAbsentLayerStatus(contents, layerId, isSynchronizing) {
  if (contents.manifest && !isLayerListed(contents, layerId)) return 'notListed';
  return isSynchronizing ? 'loading' : 'notStored';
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
 * - `loading` or `partlyStored`: gaps, or a coarser level than the zoom calls for;
 * - `notStored` or `notListed`: there is no version to draw.
 */
export function getViewStatus(contents, layerId, view, { isSynchronizing, canRequest, hasShapes }) {
  const selection = selectViewFiles(contents, layerId, view.bbox, view.zoom);
  if (!selection) return getAbsentLayerStatus(contents, layerId, isSynchronizing);
  if (selection.isFallback || selection.missingBboxes.length > 0) {
    const missingFiles = listMissingFiles(contents, layerId, view.bbox, view.zoom);
    return missingFiles.some(canRequest) ? 'loading' : 'partlyStored';
  }
  return getCoverageStatus(selection, view, hasShapes);
}
