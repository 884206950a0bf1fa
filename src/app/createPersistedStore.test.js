import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const schema = z.object({ opacity: z.number().catch(0.4), isOn: z.boolean().catch(true) });
const readState = async (text) =>
  (await createPersistedStore({ getItem: async () => text }, 'test', schema)).getState();

test('resets only the field that is corrupt', async () => {
  expect(await readState('{"opacity":"x","isOn":false}')).toEqual({ opacity: 0.4, isOn: false });
});

test.each([null, '{"opac', '[]', '7'])('uses the defaults for stored text %j', async (text) => {
  expect(await readState(text)).toEqual({ opacity: 0.4, isOn: true });
});

test('uses the defaults when the stored value cannot be read', async () => {
  const getItem = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));

  const store = await createPersistedStore({ getItem }, 'test', schema);

  expect(store.getState()).toEqual({ opacity: 0.4, isOn: true });
});
