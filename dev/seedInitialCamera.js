import { INITIAL_CAMERA } from './sampleDistrict/landmarks';

const CAMERA_KEY = 'fenceline.camera';

/** Stores `camera` as the app's last view. Without one, a first launch opens on the sample. */
export async function seedInitialCamera(keyValueStorage, camera) {
  if (!camera && (await keyValueStorage.getItem(CAMERA_KEY))) return;
  await keyValueStorage.setItem(CAMERA_KEY, JSON.stringify(camera ?? INITIAL_CAMERA));
}
