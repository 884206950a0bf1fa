/** @jest-environment node */
import { featureFilter } from '@maplibre/maplibre-gl-style-spec';

import { createAreaFilter, describeFilter, filterPoints } from './huntFishFilter';

const POINTS = [
  { id: 'stile', properties: { category: 'hunting', species: ['Red deer', 'pig'] } },
  { id: 'pool', properties: { category: 'fishing', species: ['brown trout'] } },
  { id: 'roadEnd', properties: { category: 'both' } },
];

const AREAS = [
  { featureId: 'red', huntingStatus: 'permitted', species: '|Red deer|pig|' },
  { featureId: 'sika', huntingStatus: 'permitted', species: '|sika deer|' },
  { featureId: 'anyDeer', huntingStatus: 'permitted', species: '|deer|' },
  { featureId: 'unlisted', huntingStatus: 'permitted' },
  { featureId: 'prohibited', huntingStatus: 'prohibited', species: '|goat|' },
];

test.each([
  ['all', [], ['stile', 'pool', 'roadEnd']],
  ['hunting', [], ['stile', 'roadEnd']],
  ['fishing', [], ['pool', 'roadEnd']],
  ['all', ['red deer', 'brown trout'], ['stile', 'pool']],
  ['all', ['trout'], ['pool']],
  ['fishing', ['red deer'], []],
])('filterPoints with activity %s and species %j', (activity, species, expectedIds) => {
  expect(filterPoints(POINTS, { activity, species }).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['hunting', [], ['red', 'sika', 'anyDeer', 'unlisted', 'prohibited']],
  ['all', ['deer'], ['red', 'sika', 'anyDeer', 'unlisted', 'prohibited']],
  ['all', ['red deer'], ['red', 'anyDeer', 'unlisted', 'prohibited']],
  ['fishing', [], []],
])('createAreaFilter with activity %s and species %j', (activity, species, expectedIds) => {
  const { filter } = featureFilter(createAreaFilter({ activity, species }), 'filter');

  const drawnAreas = AREAS.filter((properties) => filter({ zoom: 12 }, { properties }));

  expect(drawnAreas.map(({ featureId }) => featureId)).toEqual(expectedIds);
});

test.each([
  ['hunting', ['red deer', 'pig'], 'Hunting · Red deer, pig'],
  ['all', ['goat', 'pig', 'tahr'], '3 species'],
])('describeFilter with activity %s and species %j', (activity, species, expectedText) => {
  expect(describeFilter({ activity, species })).toBe(expectedText);
});
