import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { Directory, Paths } from 'expo-file-system';

import { createFiles } from './createFiles';
import { createNetwork } from './createNetwork';
import { createSqlite } from './createSqlite';
import { device } from './device';
import { location } from './location';
import NativeMapOverlay from './NativeMapOverlay';
import NativeMapView from './NativeMapView';

// app.config.js excludes this directory from iCloud backups.
const OFFLINE_DIRECTORY_NAME = 'offline';

/** Builds the services that `App` needs on a phone. */
export function createNativeServices(config) {
  const files = createFiles(new Directory(Paths.document, OFFLINE_DIRECTORY_NAME));
  return {
    config,
    // Unlike React Native's own `fetch`, this one streams the response body.
    fetch,
    files,
    temporaryFiles: createFiles(Paths.cache),
    sqlite: createSqlite(files.getUri('databases')),
    keyValueStorage: AsyncStorage,
    network: createNetwork(),
    location,
    device,
    map: { MapView: NativeMapView, MapOverlay: NativeMapOverlay },
  };
}
