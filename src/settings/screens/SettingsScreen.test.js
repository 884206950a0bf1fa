import { fireEvent, screen } from '@testing-library/react-native';

import licences from '../../../assets/licences.json';
import { createFakeFileStore, createPoint } from '../../../dev/testing/createFakeFileStore';
import { createTestServices, restartTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { dependencies } from '../../../package.json';
import { createApp } from '../../app/createApp';
import AttributionsScreen from './AttributionsScreen';
import SettingsScreen from './SettingsScreen';

let app;
let fileStore;

beforeEach(async () => {
  fileStore = createFakeFileStore();
  app = await createApp(createTestServices({ fetch: fileStore.fetch }));
});

test('keeps the coordinate format after a restart', async () => {
  await renderWithApp(<SettingsScreen />, { app });

  fireEvent.press(screen.getByRole('radio', { name: 'NZTM' }));

  const { settings } = await createApp(restartTestServices(app.services));
  expect(settings.store.getState().coordFormat).toBe('nztm');
});

test('shows the time of a check that the user asks for', async () => {
  await renderWithApp(<SettingsScreen />, { app });

  await pressButton('Check for new data');

  expect(await screen.findByText(/^Last checked \d+ \w+, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
});

describe('the photo cache', () => {
  beforeEach(async () => {
    const photoBytes = new Uint8Array(400000).fill(0xff).fill(0xd8, 1, 2);
    fileStore.files.set('hut.jpg', () => new Response(photoBytes));
    await app.photos.loadPhoto('https://files.test/hut.jpg');
    await renderWithApp(<SettingsScreen />, { app });
    await pressButton('Clear photo cache');
  });

  test('is emptied after a confirmation', async () => {
    await pressButton('Clear photos');

    expect(screen.getByText('Empty')).toBeOnTheScreen();
  });

  test('keeps its size after Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('0.4 MB of photos you’ve viewed')).toBeOnTheScreen();
  });
});

test('credits a layer with the attribution and licence of the manifest', async () => {
  const features = [createPoint('hut', [176, -40])];
  fileStore.publishLayer({ id: 'huts', features, attribution: 'Hut Trust', licence: 'CC0 1.0' });
  await app.layers.synchronize();

  await renderWithApp(<AttributionsScreen />, { app });

  expect(screen.getByText('Hut Trust')).toBeOnTheScreen();
  expect(screen.getByText('CC0 1.0')).toBeOnTheScreen();
});

test('assets/licences.json names every dependency (run `npm run generate:licences`)', () => {
  const listedNames = licences.packages.map((item) => item.name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
