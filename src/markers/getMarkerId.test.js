import { expression } from '@maplibre/maplibre-gl-style-spec';

import { createMarkerExpression, getMarkerId } from './getMarkerId';
import { MARKER_IMAGES } from './markerImages';
import { HATCH_STYLES, MARKER_STYLES } from './markerStyles';

test.each([
  ['huts', { category: 'campsite' }, 'campsite'],
  ['huts', { category: 'hut', isClosed: true }, 'hut-closed'],
  ['huntFish', { category: 'fishing', isClosed: true }, 'fishing'],
  ['recSpots', { category: 'hut' }, 'other'],
  ['riverCoast', {}, 'river'],
])('the map and the pop-up give %s %j the marker %s', (layerId, properties, expectedId) => {
  const compiled = expression.createExpression(createMarkerExpression(layerId), 'icon-image').value;

  expect(getMarkerId(layerId, properties)).toBe(expectedId);
  expect(compiled.evaluate({ zoom: 12 }, { properties })).toBe(expectedId);
});

test('every marker and hatch style has an image', () => {
  expect(Object.keys(MARKER_IMAGES)).toEqual(
    expect.arrayContaining(Object.keys({ ...MARKER_STYLES, ...HATCH_STYLES })),
  );
});
