import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  // A phone that is not moving must keep reporting, or its fix would look stale.
  distanceInterval: 0,
  // Android would otherwise ask to turn on Google's network location.
  mayShowUserSettingsDialog: false,
};

function convertToPermission({ status, ios, android }) {
  return { status, isApproximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' };
}

function convertToFix({ coords, timestamp }) {
  return {
    coordinates: [coords.longitude, coords.latitude],
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    timestamp,
  };
}

/** The `location` service. It uses foreground permission only. */
export const location = {
  getPermission: async () => convertToPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertToPermission(await requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => hasServicesEnabledAsync(),
  async watchPosition(listener, onError) {
    const subscription = await watchPositionAsync(
      WATCH_OPTIONS,
      (position) => listener(convertToFix(position)),
      (reason) => onError?.(new Error(reason)),
    );
    return () => subscription.remove();
  },
  async watchHeading(listener) {
    // The magnetic heading is no substitute: declination exceeds 20° in much of the country.
    const subscription = await watchHeadingAsync(
      ({ trueHeading }) => listener(trueHeading < 0 ? null : trueHeading),
      // iOS ends the watch on magnetic interference, so the last heading no longer holds.
      () => listener(null),
    );
    return () => subscription.remove();
  },
};
