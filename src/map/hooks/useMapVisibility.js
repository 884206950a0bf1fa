import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useApp } from '../../app/useApp';

/** Keeps `isVisible` true while the map screen has focus and the app is not in the background. */
export function useMapVisibility() {
  const { store } = useApp().map;
  useFocusEffect(
    useCallback(() => {
      // iOS reports "inactive" behind a permission prompt, where the map is still on screen.
      const applyAppState = (appState) => store.setState({ isVisible: appState !== 'background' });
      applyAppState(AppState.currentState);
      const subscription = AppState.addEventListener('change', applyAppState);
      return () => {
        subscription.remove();
        store.setState({ isVisible: false });
      };
    }, [store]),
  );
}
