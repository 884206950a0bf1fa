import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore, createPoint } from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import HuntFishListSheet from './HuntFishListSheet';

const VIEWPORT = { center: [176, -40], zoom: 11, bbox: [175.9, -40.1, 176.1, -39.9] };
const POINTS = [
  createPoint('pool', [176, -40.05], { title: 'Pool', category: 'fishing' }),
  createPoint('stile', [176, -39.99], { title: 'Stile', category: 'hunting', species: ['pig'] }),
  createPoint('ford', [177, -40], { title: 'Ford', category: 'fishing' }),
];

async function renderList({ viewport = VIEWPORT, isSynchronized = true } = {}) {
  const fileStore = createFakeFileStore();
  fileStore.publishLayer({ id: 'huntFish', features: POINTS });
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  if (isSynchronized) await app.layers.synchronize();
  app.map.store.setState({ viewport });
  await renderWithApp(<HuntFishListSheet />, { app });
  return app;
}

async function listRowLabels() {
  const rows = await screen.findAllByRole('button', { name: / of (you|map centre)$/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

test('lists the points in view by distance from the map centre', async () => {
  await renderList();

  expect(await listRowLabels()).toEqual([
    'Stile, Hunting, Pig, 1.1 km north of map centre',
    'Pool, Fishing, 5.6 km south of map centre',
  ]);
});

test('Nearest lists every point by distance from the user', async () => {
  const app = await renderList();
  act(() =>
    app.location.store.setState({ status: 'current', fix: { coordinates: [177, -40.01] } }),
  );

  fireEvent.press(screen.getByRole('checkbox', { name: 'Nearest' }));

  const labels = await listRowLabels();
  expect(labels).toHaveLength(3);
  expect(labels[0]).toBe('Ford, Fishing, 1.1 km north of you');
});

test('a species chip narrows the list', async () => {
  await renderList();

  fireEvent.press(screen.getByRole('button', { name: 'Species: Any' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Pig' }));

  expect(await listRowLabels()).toEqual([expect.stringMatching(/^Stile/)]);
});

test('a row opens its point on the map', async () => {
  const app = await renderList();

  fireEvent.press(await screen.findByRole('button', { name: /^Pool/ }));

  expect(app.map.store.getState()).toMatchObject({
    sheet: { type: 'feature', params: { featureId: 'pool' } },
    cameraTarget: { coordinates: [176, -40.05] },
  });
});

test('follows the map only once the user pans it', async () => {
  const app = await renderList();
  const viewport = { center: [177, -40], zoom: 11, bbox: [176.9, -40.1, 177.1, -39.9] };

  act(() => app.map.handleViewportChange(viewport));
  expect(await listRowLabels()).toHaveLength(2);

  act(() => app.map.handleViewportMove({ ...viewport, isUserGesture: true }));
  expect(await listRowLabels()).toEqual([expect.stringMatching(/^Ford/)]);
});

test('an empty view offers the nearest points', async () => {
  await renderList({ viewport: { center: [170, -45], zoom: 11, bbox: [169, -46, 171, -44] } });

  fireEvent.press(await screen.findByRole('button', { name: 'Show the nearest' }));

  expect(await listRowLabels()).toHaveLength(3);
});

test('says when the layer has not been downloaded', async () => {
  await renderList({ isSynchronized: false });

  expect(await screen.findByText('No hunting or fishing data yet')).toBeOnTheScreen();
});
