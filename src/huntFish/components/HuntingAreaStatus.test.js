import { screen } from '@testing-library/react-native';

import { createFakeFileStore, createParcel } from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import HuntingAreaStatus from './HuntingAreaStatus';

const ROAR_BLOCK = createParcel('block', [175.9, -40.1, 176.1, -39.9], {
  title: 'Whio Block',
  category: 'huntingArea',
  huntingStatus: 'permitted',
  blockType: 'roar',
});

async function renderStatus(coordinates, activity = 'all') {
  const fileStore = createFakeFileStore();
  fileStore.publishLayer({ id: 'huntFish', features: [ROAR_BLOCK] });
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  await app.layers.synchronize();
  app.huntFish.setActivity(activity);
  await renderWithApp(<HuntingAreaStatus coordinates={coordinates} accuracyM={5} />, { app });
}

test('names the area, its permit and its block type', async () => {
  await renderStatus([176, -40]);

  expect(
    await screen.findByText('In Whio Block · Hunting permit needed · Roar block'),
  ).toBeOnTheScreen();
});

test('says when the position is too close to the edge', async () => {
  await renderStatus([176.0999, -40]);

  expect(await screen.findByText(/^Too close to the edge of Whio Block/)).toBeOnTheScreen();
});

test('names the area even when the filter hides it', async () => {
  await renderStatus([176, -40], 'fishing');

  expect(await screen.findByText(/^In Whio Block/)).toBeOnTheScreen();
});
