/** @jest-environment node */
import { getLayerDefinition } from '../../layers/layerDefinitions';
import { createShareText } from './createShareText';
import { describeFeature } from './describeFeature';

const describeOn = (layerId, properties) =>
  describeFeature(getLayerDefinition(layerId), properties);

const listAreaNoticeTexts = (properties) =>
  describeOn('huntFish', { category: 'huntingArea', ...properties }).notices.map(
    ({ title, message }) => title ?? message,
  );

describe('fields', () => {
  test('shows only labelled fields that have a value, in the order of the labels', () => {
    const properties = { manager: 'DOC', dogs: ' ', booking: 'Required', assetId: 1234 };

    expect(describeOn('huts', properties).rows).toEqual([
      { label: 'Booking', value: 'Required' },
      { label: 'Managed by', value: 'DOC' },
    ]);
  });

  test.each([
    ['huntFish', { species: ['brown trout', 'red deer'] }, 'Brown trout, red deer'],
    ['huts', { facilities: ['Water, untreated', 'heating'] }, 'Water, untreated\nHeating'],
    ['publicAccess', { areaM2: 74080000 }, '7,408 ha'],
    ['tracks', { bikes: false }, 'No'],
  ])('formats %s %j', (layerId, properties, expectedValue) => {
    expect(describeOn(layerId, properties).rows[0].value).toBe(expectedValue);
  });

  test.each([
    ['huts', { category: 'hut', grade: 'Serviced', bunks: 1 }, ['Hut', 'Serviced', '1 bunk']],
    ['huts', { category: 'hut', grade: 'Basic hut', bunks: 0 }, ['Basic hut']],
    ['tracks', { category: 'cycleTrail', lengthM: 4210 }, ['National cycle trail', '4.2 km']],
    ['huntFish', { category: 'both' }, ['Fishing', 'Hunting']],
    ['recSpots', { category: 'boatRamp' }, ['Boat ramp']],
  ])('tags %s %j', (layerId, properties, expectedTags) => {
    expect(describeOn(layerId, properties).tags).toEqual(expectedTags);
  });

  test('titles an unnamed feature by its kind', () => {
    expect(describeOn('publicAccess', { accessType: 'unformedRoad' }).title).toBe('Unformed road');
  });

  test.each(['javascript:alert(1)', 'file:///photo.jpg', 'tel:111'])('drops the URL %s', (url) => {
    expect(describeOn('huts', { webUrl: url, photoUrls: [url] })).toMatchObject({
      webUrl: null,
      photos: [],
    });
  });

  test('keeps each credit with its photo when a repeated photo is dropped', () => {
    const [first, second] = ['https://photos.test/1.jpg', 'https://photos.test/2.jpg'];
    const properties = { photoUrls: [first, first, second], photoCredits: ['', '', 'DOC'] };

    expect(describeOn('huts', properties).photos).toEqual([
      { url: first, credit: null },
      { url: second, credit: 'DOC' },
    ]);
  });
});

describe('hunting notices', () => {
  const CLOSURES_TEXT = expect.stringContaining('Closures and pesticide operations are not shown');

  test.each([
    ['permitted', 'ordinary', ['Permit needed.']],
    ['permitted', 'roar', ['Permit needed.', 'Roar block.']],
    ['permitted', 'ballotedRoar', ['Permit needed.', 'Balloted roar block.']],
    ['permitted', 'rha', ['Permit needed.', 'Recreational Hunting Area.']],
    ['restricted', 'ordinary', ['Restricted.']],
    ['prohibited', 'roar', ['No hunting.']],
    [undefined, undefined, ['Restricted.']],
  ])('for a %s %s area', (huntingStatus, blockType, expectedTitles) => {
    expect(listAreaNoticeTexts({ huntingStatus, blockType })).toEqual([
      ...expectedTitles,
      CLOSURES_TEXT,
    ]);
  });

  test('the Share text of an access point says that access is not permission', () => {
    const details = describeOn('huntFish', { title: 'Willow Pool', category: 'fishing' });

    expect(createShareText(details, [176, -40])).toContain(
      'Public access is not permission to hunt or fish.',
    );
  });
});
