import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { stubExpoModules } from '../../dev/testing/stubExpoModules';

const nativeModules = stubExpoModules({
  ExpoClipboard: { setStringAsync: jest.fn() },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { impactAsync: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoMediaLibraryNext: {
    Query: class {},
    Album: class {},
    Asset: Object.assign(class {}, { create: jest.fn() }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoWebBrowser: { openBrowserAsync: jest.fn() },
});
const { device } = require('./device');

test('copyText writes to the clipboard', async () => {
  await device.copyText('-40, 176');

  expect(nativeModules.ExpoClipboard.setStringAsync).toHaveBeenCalledWith('-40, 176', {});
});

test('shareText puts the whole text in the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await device.shareText('Hut\ngeo:-40,176');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Hut\ngeo:-40,176' });
});

test('shareFile passes the media type', async () => {
  await device.shareFile('file:///map.png', { mimeType: 'image/png' });

  expect(nativeModules.ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///map.png', {
    mimeType: 'image/png',
  });
});

test('openWebPage opens the system browser', async () => {
  await device.openWebPage('https://example.test');

  const { openBrowserAsync } = nativeModules.ExpoWebBrowser;
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.test', expect.any(Object));
});

test('triggerHaptic plays an impact on iOS', () => {
  device.triggerHaptic();

  expect(nativeModules.ExpoHaptics.impactAsync).toHaveBeenCalledWith('medium');
});

test('keepAwake releases its own tag', async () => {
  device.keepAwake('download')();
  await new Promise(setImmediate);

  expect(nativeModules.ExpoKeepAwake.deactivate).toHaveBeenCalledWith('download');
});

test('requestPhotoPermission asks for add-only access', async () => {
  expect(await device.requestPhotoPermission()).toBe(false);
  expect(nativeModules.ExpoMediaLibraryNext.requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('savePhoto creates an asset from the file', async () => {
  await device.savePhoto('file:///map.png');

  expect(nativeModules.ExpoMediaLibraryNext.Asset.create).toHaveBeenCalledWith('file:///map.png');
});

describe('pickDocument', () => {
  const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;

  test('returns the name, size and content of the file', async () => {
    const file = new File(Paths.cache, 'copy');
    file.write(Uint8Array.of(60, 62));
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'trip.gpx', uri: file.uri }] });

    const { name, byteCount, readBytes } = await device.pickDocument();

    expect([name, byteCount, [...(await readBytes())]]).toEqual(['trip.gpx', 2, [60, 62]]);
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await device.pickDocument()).toBeNull();
  });
});
