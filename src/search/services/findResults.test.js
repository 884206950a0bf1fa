import { createSearchIndexJson } from '../../../dev/testing/createSearchIndexJson';
import { findResults, MAX_RESULT_COUNT, SEARCH_FILTERS } from './findResults';
import { parseSearchIndex } from './parseSearchIndex';

const HUT = { layerId: 'huts', category: 'hut' };
const HUTS_FILTER = SEARCH_FILTERS.find(({ id }) => id === 'huts');

function searchFor(text, points, options) {
  const index = parseSearchIndex(createSearchIndexJson(points));
  return findResults({ text, index, origin: [176, -40], routes: [], waypoints: [], ...options });
}

const searchTitles = (...parameters) => searchFor(...parameters).map(({ title }) => title);

test.each([
  ['taupo', 'Taupō'],
  ['TAUPŌ', 'Taupo'],
  ['arthurs pass', 'Arthur’s Pass'],
  ["arthur's pa", 'Arthurs Pass'],
  ['mt cook', 'Aoraki/Mount Cook'],
  ['mount holdsworth', 'Mt. Holdsworth'],
  ['mt ruapehu', 'Ruapehu'],
  ['the routeburn', 'Routeburn Track'],
  ['saint arnaud', 'St Arnaud'],
  ['hut whio', 'Whio Forks Hut'],
])('"%s" finds %s', (text, title) => {
  expect(searchTitles(text, [{ title }, { title: 'Other' }])).toEqual([title]);
});

test('does not match inside a word', () => {
  expect(searchTitles('aupo', [{ title: 'Taupō' }])).toEqual([]);
});

test('finds nothing for text without words', () => {
  expect(searchTitles('*?', [{ title: 'Taupō' }])).toEqual([]);
});

test('ranks a better match above a nearer one', () => {
  const points = [
    { title: 'Old Crowther Road', coordinates: [176, -40] },
    { title: 'Crowley', coordinates: [176, -41] },
    { title: 'Crow Hut', coordinates: [175, -41] },
    { title: 'Crow', coordinates: [170, -44] },
  ];

  expect(searchTitles('crow', points)).toEqual([
    'Crow',
    'Crow Hut',
    'Crowley',
    'Old Crowther Road',
  ]);
});

test('keeps the nearest of more equal matches than fit', () => {
  const points = Array.from({ length: 50 }, (_, index) => ({
    title: 'Coal Creek',
    coordinates: [176, -44.9 + index / 10],
  }));

  const results = searchFor('coal creek', points);

  expect(results).toHaveLength(MAX_RESULT_COUNT);
  expect(results[0].coordinates).toEqual([176, -40]);
});

test('measures nearness across the antimeridian', () => {
  const points = [
    { title: 'Long Beach', coordinates: [167, -46] },
    { title: 'Long Bay', coordinates: [-176.5, -44] },
  ];

  expect(searchTitles('long', points, { origin: [178, -40] })[0]).toBe('Long Bay');
});

test('describes a name without a locality by the nearest town', () => {
  const points = [{ title: 'Wharite' }, { title: 'Ashhurst', kind: 'Town' }];

  expect(searchFor('wharite', points)[0].locality).toBe('near Ashhurst');
});

test('lists a hut once when the gazetteer also names it', () => {
  const points = [{ title: 'Crow Hut', ...HUT }, { title: 'Crow Hut' }];

  expect(searchFor('crow', points)).toMatchObject([{ type: 'feature' }]);
});

test('a filter without text lists the nearest of its kind', () => {
  const points = [
    { title: 'Far Hut', coordinates: [175, -41], ...HUT },
    { title: 'Near Hut', ...HUT },
    { title: 'Wharite' },
  ];

  expect(searchTitles('', points, { filter: HUTS_FILTER })).toEqual(['Near Hut', 'Far Hut']);
});

test('finds routes and waypoints without an index', () => {
  const results = searchFor('ridge', [], {
    index: null,
    routes: [{ id: 'route-1', name: 'Ridge', bbox: [176, -40, 176.1, -39.9] }],
    waypoints: [{ id: 'waypoint-1', name: 'Ridge camp', icon: 'tent', coordinates: [176, -40] }],
  });

  expect(results.map(({ id }) => id)).toEqual(['route-1', 'waypoint-1']);
});
