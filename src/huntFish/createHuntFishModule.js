import { z } from 'zod';

import { createPersistedStore } from '../app/createPersistedStore';

const FILTER_SCHEMA = z.object({
  activity: z.enum(['all', 'hunting', 'fishing']).catch('all'),
  species: z.array(z.string()).catch([]),
});

/** Holds the persisted filter of the hunting and fishing layer. Species are in lower case. */
export async function createHuntFishModule({ services }) {
  const store = await createPersistedStore(services.keyValueStorage, 'huntFish', FILTER_SCHEMA);
  return {
    store,
    setActivity: (activity) => store.setState({ activity }),
    toggleSpecies: (name) =>
      store.setState(({ species }) => ({
        species: species.includes(name)
          ? species.filter((selectedName) => selectedName !== name)
          : [...species, name],
      })),
    clearFilter: () => store.setState(FILTER_SCHEMA.parse({})),
  };
}
