import { createTestServices } from '../../dev/testing/createTestServices';
import { createConnectivityModule } from '../network/createConnectivityModule';
import { createPhotosModule } from './createPhotosModule';
import { createPhotoCache } from './services/createPhotoCache';

const PHOTO_URL = 'https://photos.test/hut.jpg';
const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4]);

function createResponse(bytes, status = 200) {
  const chunks = [bytes];
  const read = async () => ({ done: chunks.length === 0, value: chunks.shift() });
  return { ok: status === 200, status, headers: new Map(), body: { getReader: () => ({ read }) } };
}

async function setUpPhotos(fetch = async () => createResponse(JPEG_BYTES)) {
  const services = createTestServices({ fetch });
  const connectivity = createConnectivityModule({ services });
  const photos = await createPhotosModule({ services, connectivity });
  const disconnect = () => connectivity.store.setState({ isOnline: false });
  return { photos, services, disconnect };
}

describe('loadPhoto', () => {
  test('serves a viewed photo offline', async () => {
    const { photos, disconnect } = await setUpPhotos();
    const { uri } = await photos.loadPhoto(PHOTO_URL);
    disconnect();

    expect(await photos.loadPhoto(PHOTO_URL)).toEqual({ status: 'loaded', uri });
  });

  test('fetches a photo once for concurrent and later loads', async () => {
    const { photos, services } = await setUpPhotos();

    await Promise.all([photos.loadPhoto(PHOTO_URL), photos.loadPhoto(PHOTO_URL)]);
    await photos.loadPhoto(PHOTO_URL);

    expect(services.requestedUrls).toEqual([PHOTO_URL]);
  });

  test('reports an uncached photo as offline', async () => {
    const { photos, disconnect } = await setUpPhotos();
    disconnect();

    expect(await photos.loadPhoto(PHOTO_URL)).toEqual({ status: 'offline' });
  });

  test('reports a photo as offline when the connection drops during its request', async () => {
    const { photos, disconnect } = await setUpPhotos(async () => {
      disconnect();
      throw new TypeError('Network request failed');
    });

    expect(await photos.loadPhoto(PHOTO_URL)).toEqual({ status: 'offline' });
  });

  test.each([
    ['an HTML page', createResponse(new TextEncoder().encode('<!doctype html>Sign in'))],
    ['an empty body', createResponse(new Uint8Array())],
    ['a 404', createResponse(JPEG_BYTES, 404)],
  ])('fails and stores nothing for %s', async (name, response) => {
    const { photos } = await setUpPhotos(async () => response);

    expect(await photos.loadPhoto(PHOTO_URL)).toEqual({ status: 'failed' });
    expect(await photos.getCacheByteCount()).toBe(0);
  });

  test('fetches a discarded photo again', async () => {
    const { photos, services } = await setUpPhotos();
    await photos.loadPhoto(PHOTO_URL);

    await photos.discardPhoto(PHOTO_URL);
    await photos.loadPhoto(PHOTO_URL);

    expect(services.requestedUrls).toHaveLength(2);
  });
});

describe('photo cache', () => {
  test('clearCache removes every photo', async () => {
    const { photos } = await setUpPhotos();
    await photos.loadPhoto(PHOTO_URL);
    expect(await photos.getCacheByteCount()).toBe(JPEG_BYTES.length);

    await photos.clearCache();

    expect(await photos.getCacheByteCount()).toBe(0);
  });

  test('evicts the oldest photo to stay within maxByteCount', async () => {
    const cache = createPhotoCache(createTestServices().files, 2 * JPEG_BYTES.length);
    const urls = ['first', 'second', 'third'];

    for (const url of urls) await cache.storePhoto(url, JPEG_BYTES);

    const uris = await Promise.all(urls.map(cache.findPhoto));
    expect(uris).toEqual([null, expect.any(String), expect.any(String)]);
  });
});
