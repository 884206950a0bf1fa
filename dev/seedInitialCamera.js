import { INITIAL_CAMERA } from './sampleDistrict/landmarks';

const LAST_VIEW_KEY = 'fenceline.lastView';

/** Stores `camera` as the app's last view. Without one, a first launch on sample data opens there. */
export async function seedInitialCamera(keyValueStorage, camera) {
  const hasCustomStore = process.env.EXPO_PUBLIC_HAS_CUSTOM_STORE === 'true';
  if (!camera && (hasCustomStore || (await keyValueStorage.getItem(LAST_VIEW_KEY)))) return;
  await keyValueStorage.setItem(
    LAST_VIEW_KEY,
    JSON.stringify({ camera: camera ?? INITIAL_CAMERA }),
  );
}
