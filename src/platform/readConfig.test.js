import { readConfig } from './readConfig';

const VARIABLES = {
  EXPO_PUBLIC_FILE_STORE_URL: 'https://files.test/store/',
  EXPO_PUBLIC_MAP_PROVIDER_URL: 'https://maps.test/v1',
  EXPO_PUBLIC_MAP_PROVIDER_KEY: 'key',
};

beforeEach(() => Object.assign(process.env, VARIABLES));

test('returns the addresses without a trailing slash', () => {
  expect(readConfig()).toEqual({
    fileStoreUrl: 'https://files.test/store',
    mapProviderUrl: 'https://maps.test/v1',
    mapProviderKey: 'key',
  });
});

test('names every missing or empty variable', () => {
  delete process.env.EXPO_PUBLIC_FILE_STORE_URL;
  process.env.EXPO_PUBLIC_MAP_PROVIDER_KEY = '';

  expect(readConfig).toThrow('EXPO_PUBLIC_FILE_STORE_URL, EXPO_PUBLIC_MAP_PROVIDER_KEY');
});
