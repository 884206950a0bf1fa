import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore, createPoint } from '../../../dev/testing/createFakeFileStore';
import { createTestServices, restartTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import LayerChips from './LayerChips';
import LayerDataNotice from './LayerDataNotice';
import LayersSheet from './LayersSheet';

const HUT = createPoint('hut', [176, -40]);

async function renderControls() {
  const fileStore = createFakeFileStore();
  const controls = (
    <>
      <LayerChips />
      <LayerDataNotice />
      <LayersSheet />
    </>
  );
  const services = createTestServices({ fetch: fileStore.fetch });
  return { fileStore, ...(await renderWithApp(controls, { services })) };
}

test('a chip and its switch show the same state', async () => {
  await renderControls();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Huts' }));

  expect(screen.getByRole('switch', { name: 'Huts and campsites' })).not.toBeChecked();
});

test('a switch keeps its state after a restart', async () => {
  const { services } = await renderControls();

  fireEvent.press(screen.getByRole('switch', { name: 'Tracks and trails' }));

  const { layers } = await createApp(restartTestServices(services));
  expect(layers.preferences.getState().enabled).toMatchObject({ tracks: false, huts: true });
});

test('the regional layer says "One region only"', async () => {
  await renderControls();

  expect(screen.getByText('Regional council · One region only')).toBeOnTheScreen();
});

test('pressing the row of a recreation layer shows its legend', async () => {
  await renderControls();
  expect(screen.queryByText('Closed hut')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /^Huts and campsites/ }));

  expect(screen.getByText('Closed hut')).toBeOnTheScreen();
});

test('lists only the layers of the manifest', async () => {
  const { app, fileStore } = await renderControls();
  fileStore.publishLayer({ id: 'huts', features: [HUT] });

  await act(() => app.layers.synchronize());

  expect(screen.getByRole('switch', { name: 'Huts and campsites' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Tracks and trails' })).toBeNull();
});

test('says which layer kept its saved copy', async () => {
  const { app, fileStore } = await renderControls();
  fileStore.publishLayer({ id: 'huts', features: [HUT] });
  await act(() => app.layers.synchronize());
  fileStore.publishLayer({ id: 'huts', version: 2, features: [] });

  await act(() => app.layers.synchronize());

  expect(screen.getByText('Couldn’t be updated. Showing your saved copy.')).toBeOnTheScreen();
});

test('the notice switches access land back on', async () => {
  await renderControls();
  fireEvent.press(screen.getByRole('switch', { name: 'Public access areas' }));

  fireEvent.press(screen.getByText('Access land is off'));

  expect(screen.getByRole('switch', { name: 'Public access areas' })).toBeChecked();
});

test('a corrupt preference resets alone', async () => {
  const services = createTestServices();
  const storedText = '{"enabled":{"huts":false},"accessOpacity":"high"}';
  await services.keyValueStorage.setItem('fenceline.layers', storedText);

  const { layers } = await createApp(services);

  expect(layers.preferences.getState()).toMatchObject({
    enabled: { huts: false, publicAccess: true },
    accessOpacity: 0.4,
  });
});
