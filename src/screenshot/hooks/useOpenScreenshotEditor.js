import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useApp } from '../../app/useApp';

/** Returns a function that takes a snapshot of the map and opens it in the editor. */
export function useOpenScreenshotEditor() {
  const { map, toast } = useApp();
  const navigation = useNavigation();
  const isCapturingRef = useRef(false);

  return async function openScreenshotEditor() {
    const { isReady, size, viewport } = map.store.getState();
    if (isCapturingRef.current) return;
    if (!isReady) {
      toast.show('The map is still loading. Try again in a moment.');
      return;
    }
    isCapturingRef.current = true;
    try {
      const snapshotUri = await map.getView().takeSnapshot();
      navigation.navigate('ScreenshotEditor', { snapshotUri, size, viewport });
    } catch (error) {
      console.warn(`Taking the map snapshot failed: ${error.message}`);
      toast.show('The map couldn’t be captured. Try again.');
    } finally {
      isCapturingRef.current = false;
    }
  };
}
