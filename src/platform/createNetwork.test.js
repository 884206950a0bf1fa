import { NativeModules } from 'react-native';

const nativeModule = { configure() {}, addListener() {}, removeListeners() {} };

/** Subscribes to a fresh NetInfo whose native module reports `state`; resolves to the first value. */
function readFirstValue(state) {
  NativeModules.RNCNetInfo = Object.assign(nativeModule, { getCurrentState: async () => state });
  const { createNetwork } = require('./createNetwork');
  return new Promise((resolve) => {
    const unsubscribe = createNetwork().subscribe((isConnected) => {
      resolve(isConnected);
      queueMicrotask(() => unsubscribe());
    });
  });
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
