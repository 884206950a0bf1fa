const removeTrailingSlashes = (url) => url.replace(/\/+$/, '');

/** Returns the `config` service, or throws an error that names each missing variable. */
export function readConfig() {
  // Expo inlines a variable only where it is written in full.
  const variables = {
    EXPO_PUBLIC_FILE_STORE_URL: process.env.EXPO_PUBLIC_FILE_STORE_URL,
    EXPO_PUBLIC_MAP_PROVIDER_URL: process.env.EXPO_PUBLIC_MAP_PROVIDER_URL,
    EXPO_PUBLIC_MAP_PROVIDER_KEY: process.env.EXPO_PUBLIC_MAP_PROVIDER_KEY,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    fileStoreUrl: removeTrailingSlashes(variables.EXPO_PUBLIC_FILE_STORE_URL),
    mapProviderUrl: removeTrailingSlashes(variables.EXPO_PUBLIC_MAP_PROVIDER_URL),
    mapProviderKey: variables.EXPO_PUBLIC_MAP_PROVIDER_KEY,
  };
}
