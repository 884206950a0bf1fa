import { createStore } from 'zustand/vanilla';

async function readStoredState(keyValueStorage, key, schema) {
  try {
    return schema.parse(JSON.parse(await keyValueStorage.getItem(key)) ?? {});
  } catch {
    return schema.parse({});
  }
}

/**
 * Returns a hydrated Zustand store that saves every change under `name`.
 * `schema` is a Zod object whose fields have `.catch()` defaults, so one corrupt field resets alone.
 * The store's `resetState()` restores every default.
 */
export async function createPersistedStore(keyValueStorage, name, schema) {
  const key = `fenceline.${name}`;
  const initialState = await readStoredState(keyValueStorage, key, schema);
  const store = createStore(() => initialState);
  store.subscribe((state) => {
    keyValueStorage
      .setItem(key, JSON.stringify(state))
      .catch((error) => console.warn(`Saving "${key}" failed: ${error.message}`));
  });
  return { ...store, resetState: () => store.setState(schema.parse({})) };
}
