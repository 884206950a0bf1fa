import { createStore } from 'zustand/vanilla';

function parseStoredState(text, schema) {
  try {
    return schema.parse(JSON.parse(text) ?? {});
  } catch {
    return schema.parse({});
  }
}

/**
 * Returns a hydrated Zustand store that saves every change under `name`.
 * `schema` is a Zod object whose fields have `.catch()` defaults, so one corrupt field resets alone.
 */
export async function createPersistedStore(keyValueStorage, name, schema) {
  const key = `fenceline.${name}`;
  const initialState = parseStoredState(await keyValueStorage.getItem(key), schema);
  const store = createStore(() => initialState);
  store.subscribe((state) => {
    keyValueStorage
      .setItem(key, JSON.stringify(state))
      .catch((error) => console.warn(`Saving "${key}" failed: ${error.message}`));
  });
  return store;
}
