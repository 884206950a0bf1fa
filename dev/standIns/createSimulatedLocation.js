const INITIAL_STATE = {
  status: 'undetermined',
  promptAnswer: 'granted',
  isApproximate: false,
  isServiceEnabled: true,
};

/**
 * The `location` service, driven by `configure(state)`, `setPosition(coordinates, options)`,
 * `setHeading(degrees)` and `emitError(error)`. `promptAnswer` is the user's answer to the first
 * permission prompt; later requests return the stored status without a prompt, as on a phone.
 */
export function createSimulatedLocation(initialState = {}) {
  const state = { ...INITIAL_STATE, promptCount: 0, fix: null, headingDeg: null, ...initialState };
  const positionWatchers = new Set();
  const headingListeners = new Set();
  const getPermission = async () => ({ status: state.status, isApproximate: state.isApproximate });

  return {
    getPermission,
    requestPermission() {
      if (state.status === 'undetermined') {
        state.promptCount += 1;
        state.status = state.promptAnswer;
      }
      return getPermission();
    },
    hasServicesEnabled: async () => state.isServiceEnabled,
    async watchPosition(listener, onError) {
      if (state.status !== 'granted') throw new Error(`Location permission is ${state.status}.`);
      if (!state.isServiceEnabled) throw new Error('Location services are disabled.');
      const watcher = { listener, onError };
      positionWatchers.add(watcher);
      if (state.fix) listener(state.fix);
      return () => positionWatchers.delete(watcher);
    },
    async watchHeading(listener) {
      headingListeners.add(listener);
      listener(state.headingDeg);
      return () => headingListeners.delete(listener);
    },

    state,
    configure: (changes) => Object.assign(state, changes),
    getWatcherCount: () => positionWatchers.size + headingListeners.size,
    setPosition(coordinates, { accuracyM = 5, timestamp = Date.now() } = {}) {
      state.fix = coordinates && { coordinates, accuracyM, timestamp };
      if (state.fix) positionWatchers.forEach(({ listener }) => listener(state.fix));
    },
    setHeading(headingDeg) {
      state.headingDeg = headingDeg;
      headingListeners.forEach((listener) => listener(headingDeg));
    },
    emitError: (error) => positionWatchers.forEach(({ onError }) => onError?.(error)),
  };
}
