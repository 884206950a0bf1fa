import { NativeModules } from 'react-native';

import { createNetwork } from './createNetwork';

/** Resolves to the first value that a subscriber receives while the phone reports `state`. */
async function readFirstValue(state) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  let unsubscribe;
  const isConnected = await new Promise((resolve) => {
    unsubscribe = createNetwork().subscribe(resolve);
  });
  unsubscribe();
  return isConnected;
}

test.each([
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
])('reports %j as %s', async (state, expected) => {
  expect(await readFirstValue(state)).toBe(expected);
});

test('sends no reachability probe', async () => {
  global.fetch = jest.fn();

  await readFirstValue({ type: 'wifi', isConnected: true });

  expect(global.fetch).not.toHaveBeenCalled();
});
