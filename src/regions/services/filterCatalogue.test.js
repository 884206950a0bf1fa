import { filterCatalogue } from './filterCatalogue';

const CATALOGUE = [
  { name: 'Lake Taupō', description: 'Trout rivers' },
  { name: 'Ruahine Forest Park' },
];

test.each([
  ['', ['Lake Taupō', 'Ruahine Forest Park']],
  ['TAUPO', ['Lake Taupō']],
  ['park rua', ['Ruahine Forest Park']],
  ['trout', ['Lake Taupō']],
  ['kaweka', []],
])('filters by "%s"', (query, expectedNames) => {
  expect(filterCatalogue(CATALOGUE, query).map(({ name }) => name)).toEqual(expectedNames);
});
