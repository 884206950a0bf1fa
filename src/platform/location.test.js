import { stubExpoModules } from '../../dev/testing/stubExpoModules';

const eventListeners = new Map();
const { ExpoLocation: nativeModule } = stubExpoModules({
  ExpoLocation: {
    requestForegroundPermissionsAsync: jest.fn(),
    watchPositionImplAsync: jest.fn(),
    watchDeviceHeading: jest.fn(),
    removeWatchAsync: jest.fn(),
    addListener(eventName, listener) {
      eventListeners.set(eventName, listener);
      return { remove() {} };
    },
  },
});
const { location } = require('./location');

function emitEvent(eventName, startWatch, payload) {
  const [watchId] = startWatch.mock.lastCall;
  eventListeners.get(eventName)({ watchId, ...payload });
}

test.each([
  [{ ios: { accuracy: 'full' } }, false],
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
  [{ android: { accuracy: 'coarse' } }, true],
])('permission %j has isApproximate %s', async (details, isApproximate) => {
  const response = { status: 'granted', ...details };
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.requestPermission()).toEqual({ status: 'granted', isApproximate });
});

test('delivers a position as longitude and latitude', async () => {
  const listener = jest.fn();
  await location.watchPosition(listener);

  emitEvent('Expo.locationChanged', nativeModule.watchPositionImplAsync, {
    location: { coords: { latitude: -40, longitude: 176, accuracy: 8 }, timestamp: 1000 },
  });

  expect(listener).toHaveBeenCalledWith({ coordinates: [176, -40], accuracyM: 8, timestamp: 1000 });
});

test('stopping removes the native watch', async () => {
  const stop = await location.watchPosition(() => {});

  stop();

  const [watchId] = nativeModule.watchPositionImplAsync.mock.lastCall;
  expect(nativeModule.removeWatchAsync).toHaveBeenCalledWith(watchId);
});

test.each([
  [135, 135],
  [-1, null],
])('delivers true heading %d as %s', async (trueHeading, expected) => {
  const listener = jest.fn();
  await location.watchHeading(listener);

  emitEvent('Expo.headingChanged', nativeModule.watchDeviceHeading, {
    heading: { trueHeading, magHeading: 113 },
  });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('delivers a null heading when the compass fails', async () => {
  const listener = jest.fn();
  await location.watchHeading(listener);

  emitEvent('Expo.locationError', nativeModule.watchDeviceHeading, { reason: 'Unavailable' });

  expect(listener).toHaveBeenCalledWith(null);
});
