import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakeFileStore,
  createParcel,
  createPoint,
} from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import PhotoViewerScreen from '../../photos/screens/PhotoViewerScreen';
import FeatureSheet from './FeatureSheet';

const COORDINATES = [176, -40];
const LAND_BBOX = [175.9, -40.1, 176.1, -39.9];
const WEB_URL = 'https://huts.test/whio';
const PHOTO_URL = 'https://files.test/whio.jpg';

const createPhotoResponse = () => new Response(Uint8Array.from([0xff, 0xd8, 0xff, 0xe0]));

async function renderSheet(params, { layers, isOnline = true }) {
  const fileStore = createFakeFileStore();
  layers.forEach(fileStore.publishLayer);
  fileStore.files.set('whio.jpg', createPhotoResponse);
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  await app.layers.synchronize();
  app.connectivity.store.setState({ isOnline });
  const screens = { PhotoViewer: PhotoViewerScreen };
  await renderWithApp(<FeatureSheet {...params} />, { app, screens });
  return { app, fileStore, records: app.services.device.records };
}

function renderHut(properties, options) {
  const features = [createPoint('hut', COORDINATES, { title: 'Whio Hut', ...properties })];
  return renderSheet(
    { layerId: 'huts', featureId: 'hut' },
    { layers: [{ id: 'huts', features }], ...options },
  );
}

describe('a hut', () => {
  test('opens its website', async () => {
    const { records } = await renderHut({ webUrl: WEB_URL });

    fireEvent.press(await screen.findByRole('button', { name: 'Website' }));

    expect(records.openedUrls).toEqual([WEB_URL]);
  });

  test('disables its website offline', async () => {
    await renderHut({ webUrl: WEB_URL }, { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Website' })).toBeDisabled();
  });

  test('says when it is closed', async () => {
    await renderHut({ isClosed: true });

    expect(await screen.findByText('Closed.')).toBeOnTheScreen();
  });

  test('shows all of a long description on request', async () => {
    const description = 'Follow the river. '.repeat(110).trim();
    await renderHut({ description });

    fireEvent.press(await screen.findByText('Read more'));

    expect(screen.getByText(description)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('open full screen with their credit', async () => {
    await renderHut({ photoUrls: [PHOTO_URL], photoCredits: ['DOC'] });

    fireEvent.press(await screen.findByRole('button', { name: 'Photo 1 of 1' }));

    expect(await screen.findByText('Photo: DOC')).toBeOnTheScreen();
  });

  test('replace the offline placeholder when the connection returns', async () => {
    const { app } = await renderHut({ photoUrls: [PHOTO_URL] }, { isOnline: false });
    await screen.findByText('Photo needs a connection');

    act(() => app.connectivity.store.setState({ isOnline: true }));

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('load again on a press after a failure', async () => {
    const { fileStore } = await renderHut({ photoUrls: ['https://files.test/late.jpg'] });
    const placeholder = await screen.findByText(/Photo didn’t load/);
    fileStore.files.set('late.jpg', createPhotoResponse);

    fireEvent.press(placeholder);

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('a feature that is not stored', () => {
  const params = { layerId: 'publicAccess', featureId: 'park', coordinates: COORDINATES };
  const park = createParcel('park', LAND_BBOX, { title: 'Forest Park' });
  const layers = [
    {
      id: 'publicAccess',
      features: [createParcel('overview', LAND_BBOX)],
      partitions: [{ bbox: LAND_BBOX, features: [park] }],
    },
  ];

  test('is fetched online', async () => {
    await renderSheet(params, { layers });

    expect(await screen.findByRole('heading', { name: 'Forest Park' })).toBeOnTheScreen();
  });

  test('is explained offline', async () => {
    await renderSheet(params, { layers, isOnline: false });

    expect(await screen.findByText('Not on this phone.')).toBeOnTheScreen();
  });
});

describe('a hunting access point', () => {
  function renderPoint(coordinates) {
    const area = createParcel('area', LAND_BBOX, {
      title: 'Whio Block',
      category: 'huntingArea',
      huntingStatus: 'permitted',
    });
    const point = createPoint('point', coordinates, { category: 'hunting' });
    const layers = [
      { id: 'huntFish', features: [area, point] },
      { id: 'publicAccess', features: [createParcel('park', LAND_BBOX)] },
    ];
    return renderSheet({ layerId: 'huntFish', featureId: 'point' }, { layers });
  }

  test('names its land and its hunting area', async () => {
    await renderPoint(COORDINATES);

    expect(await screen.findByText('Conservation land')).toBeOnTheScreen();
    expect(await screen.findByText('Whio Block Hunting permit needed')).toBeOnTheScreen();
  });

  test('has permit hours inside a hunting area', async () => {
    await renderPoint(COORDINATES);

    expect(await screen.findByText('DOC standard permit hours')).toBeOnTheScreen();
  });

  test('has daylight but no permit hours outside hunting areas', async () => {
    await renderPoint([177, -39]);
    await screen.findByText('None mapped here');

    expect(screen.getByText('Daylight today')).toBeOnTheScreen();
    expect(screen.queryByText('DOC standard permit hours')).toBeNull();
  });
});
