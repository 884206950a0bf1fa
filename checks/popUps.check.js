import { containsBbox, getCoordinatesBbox } from '../src/geo/bbox';
import { getLayerDefinition } from '../src/layers/layerDefinitions';
import { sanitizeProperties } from '../src/layers/services/sanitizeProperties';
import { describeFeature } from '../src/popups/services/describeFeature';
import { readDataJson, readDetailFeatures, readStoreJson } from './checkEnvironment';

const CHATHAM_ISLANDS_BBOX = [-177, -44.5, -176, -43.6];
const FAULT_PATTERNS = {
  'an empty marker': /\b(null|undefined|NaN|N\/A)\b|^(none|unknown|nil)\.?$|\[object/i,
  'the word None': /\bNone\b/,
  HTML: /<\/?[a-z][^>]*>?|&(#\d+|[a-z]+);/i,
  'a field name': /\b[a-z]+_[a-z_]+\b|^[a-z]+[A-Z][a-z]+$/,
  'a code': /\[[A-Z]{2,}\]|^(RHA|OPEN|CLSD|Permitted)$|\b[0-9a-f]{16,}\b/,
  'a decoding error': /\uFFFD|Ã.|â€/,
};

function describeLayer(layerId) {
  const definition = getLayerDefinition(layerId);
  const entry = readStoreJson('manifest.json').layers.find(({ id }) => id === layerId);
  const fieldLabels = { ...definition.fieldLabels, ...entry.fieldLabels };
  const featuresById = new Map(readDetailFeatures(layerId).map((feature) => [feature.id, feature]));
  return [...featuresById.values()].map(({ properties }) =>
    describeFeature({ ...definition, ...entry, fieldLabels }, sanitizeProperties(properties)),
  );
}

function listTexts({ title, tags, description, rows, photos }) {
  const rowTexts = rows.flatMap(({ label, value }) => [label, value]);
  return [title, ...tags, description, ...rowTexts, ...photos.map(({ credit }) => credit ?? '')];
}

function listFaults(details) {
  return listTexts(details).flatMap((text) =>
    Object.entries(FAULT_PATTERNS)
      .filter(([, pattern]) => pattern.test(text))
      .map(([fault, pattern]) => `${details.title} shows ${fault}: ${text.match(pattern)[0]}`),
  );
}

test.each(['huts', 'tracks', 'huntFish', 'publicAccess'])(
  'no pop-up of %s shows a field name, code, HTML or empty marker',
  (layerId) => {
    const popUps = describeLayer(layerId);

    expect(popUps.length).toBeGreaterThan(400);
    expect(popUps.flatMap(listFaults)).toEqual([]);
  },
);

test('every hunting area leads with a notice about the DOC permit', () => {
  const areas = describeLayer('huntFish').filter(({ tags }) => tags.includes('Hunting area'));

  expect(areas.length).toBeGreaterThan(900);
  expect(areas.filter(({ notices }) => !notices[0].message.includes('DOC permit'))).toEqual([]);
});

test('every roar, ballot and recreational block of the source has a warning', () => {
  const expectedNames = readDataJson('hunting/doc-hunting-areas.geojson.gz')
    .features.filter(({ properties }) => properties.blockType !== 'Ordinary')
    .map(({ properties }) => properties.name.trim());
  const warnedNames = describeLayer('huntFish')
    .filter(({ notices }) => notices.some(({ title }) => /roar|Recreational/i.test(title ?? '')))
    .map(({ title }) => title);

  expect(expectedNames.filter((name) => !warnedNames.includes(name))).toEqual([]);
});

test('every hut that the source lists as closed is shown as closed', () => {
  const expectedNames = readDataJson('huts/doc-huts-api.json')
    .filter(({ status }) => status !== 'OPEN')
    .map(({ name }) => name.trim());
  const closedNames = describeLayer('huts')
    .filter(({ isClosed }) => isClosed)
    .map(({ title }) => title);

  expect(closedNames).toEqual(expect.arrayContaining(expectedNames));
});

test('the walks of the Chatham Islands lie on the Chatham Islands', () => {
  const bboxes = readDetailFeatures('tracks')
    .map(({ geometry }) => getCoordinatesBbox(geometry.coordinates))
    .filter(([minLongitude]) => minLongitude < 0);

  expect(bboxes.length).toBeGreaterThan(0);
  expect(bboxes.filter((bbox) => !containsBbox(CHATHAM_ISLANDS_BBOX, bbox))).toEqual([]);
});
