import { createStore } from 'zustand/vanilla';

export async function createLocationModule() {
  return { store: createStore(() => ({ status: 'off', fix: null })) };
}
