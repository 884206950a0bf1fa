import { INITIAL_CAMERA } from './sampleDistrict/landmarks';

const LAST_VIEW_KEY = 'fenceline.lastView';

/** Stores `camera` as the app's last view. Without one, a first launch opens on the sample. */
export async function seedInitialCamera(keyValueStorage, camera) {
  if (!camera && (await keyValueStorage.getItem(LAST_VIEW_KEY))) return;
  await keyValueStorage.setItem(
    LAST_VIEW_KEY,
    JSON.stringify({ camera: camera ?? INITIAL_CAMERA }),
  );
}
