import { z } from 'zod';

import { createPersistedStore } from '../app/createPersistedStore';

const SETTINGS_SCHEMA = z.object({
  coordFormat: z.enum(['decimal', 'nztm']).catch('decimal'),
});

/** Holds the user's persisted settings. */
export async function createSettingsModule({ services }) {
  const store = await createPersistedStore(services.keyValueStorage, 'settings', SETTINGS_SCHEMA);
  return { store, setCoordFormat: (coordFormat) => store.setState({ coordFormat }) };
}
