import { File, Paths } from 'expo-file-system';
import { Linking, NativeModules, Platform, Share } from 'react-native';

import { stubExpoModules } from '../../dev/testing/stubExpoModules';

const nativeModules = stubExpoModules({
  ExpoClipboard: { setStringAsync: jest.fn() },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { impactAsync: jest.fn(), performHapticsAsync: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoMediaLibraryNext: {
    Query: class {},
    Album: class {},
    Asset: Object.assign(class {}, { create: jest.fn() }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoSplashScreen: { hide: jest.fn() },
  ExpoWebBrowser: { openBrowserAsync: jest.fn() },
});
NativeModules.RNViewShot = { captureRef: jest.fn() };
const { device } = require('./device');

afterEach(() => jest.restoreAllMocks());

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

test('triggerHaptic on Android uses a constant that needs no VIBRATE permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(require('expo-modules-core').Platform, 'OS', 'android');

  device.triggerHaptic();

  expect(nativeModules.ExpoHaptics.performHapticsAsync).toHaveBeenCalledWith('long-press');
});

test('triggerHaptic logs a failure instead of rejecting', async () => {
  nativeModules.ExpoHaptics.impactAsync.mockRejectedValueOnce(new Error('No engine'));
  jest.spyOn(console, 'warn').mockImplementation();

  device.triggerHaptic();
  await new Promise(setImmediate);

  expect(console.warn).toHaveBeenCalledWith('Haptic feedback failed: No engine');
});

test('hideSplashScreen hides the native splash screen', () => {
  device.hideSplashScreen();

  expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('openSystemSettings opens the settings of the app', async () => {
  await device.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('captureView asks for the view as a Base64 PNG', async () => {
  const viewTag = 42;

  await device.captureView({ current: viewTag });

  const expectedOptions = expect.objectContaining({ format: 'png', result: 'base64' });
  expect(NativeModules.RNViewShot.captureRef).toHaveBeenCalledWith(viewTag, expectedOptions);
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
