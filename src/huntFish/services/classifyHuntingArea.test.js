/** @jest-environment node */
import { createBboxRing, padBbox } from '../../geo/bbox';
import { classifyHuntingArea } from './classifyHuntingArea';
import { formatHuntingAreaRow, hasPermitHours } from './describeHuntingArea';

const CENTER = [176, -40];
const METRES_PER_LONGITUDE_DEG = 85400;

const moveEast = (distanceM) => [CENTER[0] + distanceM / METRES_PER_LONGITUDE_DEG, CENTER[1]];

/** Returns a square area with sides of 2 km. */
function createArea(id, huntingStatus, center = CENTER) {
  const ring = createBboxRing(padBbox([...center, ...center], 1000));
  const properties = { title: id, category: 'huntingArea', huntingStatus };
  return { id, properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

const OPEN_AREA = createArea('Whio', 'permitted');
const CLOSED_AREA = createArea('closed', 'prohibited');

const classifyAt = (coordinates, features, options) =>
  classifyHuntingArea({ coordinates, features, isComplete: true, ...options });

describe('classifyHuntingArea', () => {
  test.each([
    [0, 'inside'],
    [980, 'nearBoundary'],
    [1020, 'nearBoundary'],
    [1200, 'outside'],
  ])('classifies a position %i m from the centre as %s', (distanceM, expectedStatus) => {
    expect(classifyAt(moveEast(distanceM), [OPEN_AREA]).status).toBe(expectedStatus);
  });

  test('widens the uncertain edge by the GPS accuracy', () => {
    expect(classifyAt(moveEast(900), [OPEN_AREA], { accuracyM: 80 }).status).toBe('nearBoundary');
  });

  test('treats the line between two adjoining blocks as an edge', () => {
    const neighbour = createArea('neighbour', 'permitted', moveEast(2000));

    expect(classifyAt(moveEast(980), [neighbour, OPEN_AREA])).toEqual({
      status: 'nearBoundary',
      area: OPEN_AREA,
      boundaryDistanceM: expect.closeTo(22.6, 0),
    });
  });

  test('names the prohibited area where two overlap', () => {
    expect(classifyAt(CENTER, [OPEN_AREA, CLOSED_AREA]).area).toBe(CLOSED_AREA);
  });

  test('warns of a nearby prohibited area from inside a permitted one', () => {
    const nearbyArea = createArea('closed', 'prohibited', moveEast(1020));

    expect(classifyAt(CENTER, [OPEN_AREA, nearbyArea])).toEqual({
      status: 'nearBoundary',
      area: nearbyArea,
      boundaryDistanceM: expect.closeTo(17.4, 0),
    });
  });

  test('is unknown in a permitted area when data is missing', () => {
    expect(classifyAt(CENTER, [OPEN_AREA], { isComplete: false }).status).toBe('unknown');
  });

  test('reports a prohibited area even when data is missing', () => {
    expect(classifyAt(CENTER, [CLOSED_AREA], { isComplete: false }).area).toBe(CLOSED_AREA);
  });
});

test.each([
  [0, 'Whio\nHunting permit needed'],
  [990, 'Near the edge of Whio\nHunting permit needed'],
  [1300, 'None here\nWhio is 300 m west · Hunting permit needed'],
  [2000, 'None mapped here'],
])('formatHuntingAreaRow at %i m from the centre', (distanceM, expectedText) => {
  expect(formatHuntingAreaRow(classifyAt(moveEast(distanceM), [OPEN_AREA]))).toBe(expectedText);
});

describe('hasPermitHours', () => {
  test.each([
    ['inside', 'permitted', true],
    ['nearBoundary', 'permitted', false],
    ['inside', 'restricted', false],
    ['inside', 'prohibited', false],
    ['inside', undefined, false],
  ])('for status %s in a %s area is %s', (status, huntingStatus, expected) => {
    expect(hasPermitHours({ status, area: createArea('area', huntingStatus) })).toBe(expected);
  });
});
