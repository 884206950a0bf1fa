import { waitFor } from '@testing-library/react-native';

import { createFakeFileStore } from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { EAST_BBOX, publishPartitionedAccess } from '../../../dev/testing/publishPartitionedAccess';
import { createApp } from '../../app/createApp';
import { showResult } from './showResult';

const UNSTORED_RESULT = {
  type: 'feature',
  layerId: 'publicAccess',
  id: 'east',
  title: 'East Reserve',
  coordinates: [176.05, -39.95],
};

let app;
beforeEach(async () => {
  const fileStore = createFakeFileStore();
  publishPartitionedAccess(fileStore);
  app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  await app.layers.synchronize();
});

test('replaces the pin with the pop-up once the partition has arrived', async () => {
  await showResult(app, UNSTORED_RESULT);

  await waitFor(() => expect(app.map.store.getState().sheet.params.featureId).toBe('east'));
  expect(app.pin.store.getState().pin).toBeNull();
});

test('keeps a sheet that the user opened while the partition was loading', async () => {
  await showResult(app, UNSTORED_RESULT);

  app.map.openSheet('layers');
  await app.layers.requestDetail('publicAccess', EAST_BBOX);
  await app.layers.getFeature('publicAccess', 'east');

  expect(app.map.store.getState().sheet.type).toBe('layers');
});
