import { createRecords } from '../../publisher/features/createRecords';
import { createSearchFile, listSearchEntries } from '../../publisher/search/createSearchFile';

/**
 * Returns the search index that the publisher writes for `points`, each
 * `{ title, coordinates?, layerId?, id?, ...properties }`. Without `layerId` it is a place name.
 */
export function createSearchIndexJson(points) {
  const entries = points.flatMap(
    ({ id = '', layerId = null, coordinates = [176, -40], ...properties }) => {
      const feature = { id, properties: { kind: 'Peak', ...properties }, parts: [coordinates] };
      return listSearchEntries(createRecords({ ...feature, kind: 'point' }), layerId);
    },
  );
  return JSON.parse(createSearchFile(entries, ['Town']).content);
}
