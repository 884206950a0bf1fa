import { createPublisherWorkspace } from '../../dev/testing/createPublisherWorkspace';
import { createLine, createRectangleParcel } from '../../dev/testing/createTestGeometry';
import agencyConfig from '../configs/agencies.json';

const AGENCY_SOURCE = { ...agencyConfig.layers[0].sources[0], file: 'parcels.geojson' };

let workspace;
beforeEach(() => {
  workspace = createPublisherWorkspace();
});
afterEach(() => workspace.remove());

function createAgencyParcel(paaClass, paaType, overrides) {
  return {
    ...createRectangleParcel([0, 0, 100, 100]),
    properties: {
      paa_class: paaClass,
      paa_type: paaType,
      public_access: 'yes',
      common_name: '',
      managed_by: '',
      statutory_purpose: 'None',
      appellation: null,
      ...overrides,
    },
  };
}

function publishParcels(parcels) {
  workspace.writeFeatures(AGENCY_SOURCE.file, parcels);
  return workspace.publishLayer({ id: 'publicAccess', sources: [AGENCY_SOURCE] });
}

function createTrack(title, northM, lengthM = 1000) {
  const coordinates = createLine([
    [0, northM],
    [lengthM, northM],
  ]);
  return {
    properties: { title, category: 'council' },
    geometry: { type: 'LineString', coordinates },
  };
}

async function publishTrackTitles(firstTracks, secondTracks) {
  workspace.writeFeatures('first.geojson', firstTracks);
  workspace.writeFeatures('second.geojson', secondTracks);
  const exclude = [{ when: { title: 'Removed' }, reason: 'removed', suppressDuplicates: true }];
  const sources = [
    { file: 'first.geojson', exclude },
    { file: 'second.geojson', duplicateDistanceM: 40 },
  ];
  const { features } = await workspace.publishLayer({ id: 'tracks', sources });
  return features.map(({ properties }) => properties.title).sort();
}

test.each([
  ['Public Access Conservation Land', 'Stewardship Area', 'conservationLand'],
  ['Public Access Conservation Land', 'Marginal Strip - Fixed', 'marginalStrip'],
  ['Reserve Land', '', 'reserve'],
  ['Easements', 'Esplanade Strip', 'esplanade'],
  ['Easements', 'Walkway', 'easement'],
  ['Road Parcels', 'Road Parcel', 'legalRoad'],
  ['Road Parcels', 'Unformed Legal Road Parcel', 'unformedRoad'],
  ['Other Public Access Areas', '', 'other'],
])('the agency config maps %s / %s to %s', async (paaClass, paaType, expectedType) => {
  const { features } = await publishParcels([createAgencyParcel(paaClass, paaType)]);

  expect(features[0].properties.accessType).toBe(expectedType);
});

test.each([
  ['unmapped access class', createAgencyParcel('Pastoral Lease', 'Marginal Strip')],
  ['not open to the public', createAgencyParcel('Reserve Land', '', { public_access: 'no' })],
  ['no geometry', { ...createAgencyParcel('Reserve Land', ''), geometry: null }],
  ['identical to an earlier row', createAgencyParcel('Road Parcels', '')],
])('skips a row and reports "%s"', async (reason, parcel) => {
  const { reports } = await publishParcels([createAgencyParcel('Road Parcels', ''), parcel]);

  expect(reports[0]).toMatchObject({
    readCount: 2,
    writtenCount: 1,
    skippedRowsByReason: { [reason]: [2] },
  });
});

test('keeps a derived id when the name and the exported id change', async () => {
  const before = await publishParcels([{ ...createAgencyParcel('Easements', ''), id: 1 }]);

  const after = await publishParcels([
    { ...createAgencyParcel('Easements', '', { common_name: 'Walkway' }), id: 2 },
  ]);

  expect(after.features[0].id).toBe(before.features[0].id);
});

test('publishes two access types on one geometry under separate ids', async () => {
  const { features } = await publishParcels([
    createAgencyParcel('Easements', ''),
    createAgencyParcel('Reserve Land', ''),
  ]);

  expect(new Set(features.map(({ id }) => id)).size).toBe(2);
});

test('skips a track that an earlier source already draws', async () => {
  expect(await publishTrackTitles([createTrack('First', 0)], [createTrack('Copy', 15)])).toEqual([
    'First',
  ]);
});

test('keeps a track that continues beyond an earlier one', async () => {
  expect(
    await publishTrackTitles([createTrack('First', 0)], [createTrack('Longer', 0, 3000)]),
  ).toEqual(['First', 'Longer']);
});

test('does not bring a removed track back from an older source', async () => {
  const currentTracks = [createTrack('First', 0), createTrack('Removed', 500)];

  expect(await publishTrackTitles(currentTracks, [createTrack('Old', 510)])).toEqual(['First']);
});

test('skips an older track that contains a short removed one', async () => {
  const currentTracks = [createTrack('First', 0), createTrack('Removed', 500, 200)];

  expect(await publishTrackTitles(currentTracks, [createTrack('Old', 510)])).toEqual(['First']);
});
