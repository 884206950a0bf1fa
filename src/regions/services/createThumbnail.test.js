import { createParcel, createPoint } from '../../../dev/testing/createFakeFileStore';
import { createThumbnail } from './createThumbnail';

const BBOX = [175, -40.02, 175.1, -39.98];

function createLayers({ parcels = [], huts = [] }) {
  return {
    queryDetail: async (layerId) => ({ features: layerId === 'publicAccess' ? parcels : [] }),
    listPoints: async () => huts,
  };
}

test('draws a parcel that covers the western half of the region', async () => {
  const parcels = [createParcel('west', [174, -41, 175.05, -39], { accessType: 'reserve' })];

  const { accessPaths } = await createThumbnail(createLayers({ parcels }), BBOX);

  expect(accessPaths).toEqual({ reserve: 'M-8 120L56 120L56 -8L-8 -8L-8 120' });
});

test('marks only the huts inside the thumbnail', async () => {
  const huts = [createPoint('centre', [175.05, -40]), createPoint('distant', [176, -40])];

  const { hutPositions } = await createThumbnail(createLayers({ huts }), BBOX);

  expect(hutPositions).toEqual([[56, 56]]);
});
