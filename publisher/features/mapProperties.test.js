import { parseConfig } from '../config/parseConfig';
import { mapProperties } from './mapProperties';

function mapRow(row, sourceOptions) {
  const sources = [{ file: 'huts.csv', ...sourceOptions }];
  const { layers } = parseConfig(
    { layers: [{ id: 'huts', fieldLabels: { result: 'Result' }, sources }] },
    'config',
  );
  return mapProperties(row, layers[0].sources[0]);
}

const mapValue = (value, rule) => mapRow({ value }, { fields: { result: rule } }).result;

test.each([
  ['<b>Six</b> bunks &amp; a <a href="https://example.org">stove</a>', 'Six bunks & a stove'],
  ['No dogs. <a href=""https://www.doc.govt.nz/par', 'No dogs.'],
  ['Under < 2 hours', 'Under < 2 hours'],
])('converts %s to plain text', (html, expectedText) => {
  expect(mapValue(html, 'value')).toBe(expectedText);
});

test.each([null, '', ' ', 'None', 'null', '[]'])('omits the value %j', (value) => {
  expect(mapValue(value, 'value')).toBeUndefined();
});

test('omits a value that a replacement reduces to "None"', () => {
  expect(mapValue('[CREA] None', { from: 'value', replace: [['\\[\\w+\\]', '']] })).toBeUndefined();
});

test('uses the first rule that yields a value', () => {
  const rules = [
    { when: { value: '^Strip' }, value: 'strip' },
    { from: 'value', map: { Road: 'road' } },
    { value: 'other' },
  ];

  expect(['Strip A', 'Road', 'Park'].map((value) => mapValue(value, rules))).toEqual([
    'strip',
    'road',
    'other',
  ]);
});

test('splits text into a list without the omitted items', () => {
  expect(mapValue('Stove, W, Toilet', { from: 'value', split: ',', omit: '^W$' })).toEqual([
    'Stove',
    'Toilet',
  ]);
});

test('extracts each distinct match', () => {
  expect(
    mapValue('Pigs, goats and pigs', { from: 'value', extract: 'pig|goat', case: 'lower' }),
  ).toEqual(['pig', 'goat']);
});

test('title case changes only words in capitals', () => {
  expect(mapValue("ZEKE'S HUT to McNally", { from: 'value', case: 'title' })).toBe(
    "Zeke's Hut to McNally",
  );
});

test('omits a template when one of its fields is empty', () => {
  expect(mapValue(null, { template: '{value} Park' })).toBeUndefined();
});

test('keeps credits paired with photos when a placeholder is omitted', () => {
  const gallery = [
    { url: 'https://example.org/no-photo.jpg', caption: 'Nobody' },
    { url: 'https://example.org/a.jpg' },
    { url: 'https://example.org/b.jpg', caption: 'DOC' },
  ];
  const photos = [{ list: 'gallery', url: { from: 'url', omit: 'no-photo' }, credit: 'caption' }];

  expect(mapRow({ gallery }, { fields: {}, photos })).toEqual({
    photoUrls: ['https://example.org/a.jpg', 'https://example.org/b.jpg'],
    photoCredits: ['', 'DOC'],
  });
});
