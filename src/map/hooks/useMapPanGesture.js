import { useEffect } from 'react';

import { useApp } from '../../app/useApp';

/** Attaches the memoised Gesture Handler `gesture` to the map while the caller is mounted. */
export function useMapPanGesture(gesture) {
  const { store } = useApp().map;
  useEffect(() => {
    store.setState({ panGesture: gesture });
    return () => store.setState({ panGesture: null });
  }, [store, gesture]);
}
