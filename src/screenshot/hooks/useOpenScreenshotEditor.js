import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useApp } from '../../app/useApp';
import { chooseDataNotice } from '../../layers/services/chooseDataNotice';

// Whoever receives the image cannot otherwise tell missing data from land with no access.
function getAccessWarning({ viewStatusStore, preferences }) {
  const notice = chooseDataNotice(viewStatusStore.getState(), preferences.getState());
  return notice?.tone === 'warning' || notice?.isBusy ? notice.message : null;
}

/** Returns a function that takes a snapshot of the map and opens it in the editor. */
export function useOpenScreenshotEditor() {
  const { layers, map, toast } = useApp();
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
      const warning = getAccessWarning(layers);
      const snapshotUri = await map.getView().takeSnapshot();
      navigation.navigate('ScreenshotEditor', { snapshotUri, size, viewport, warning });
    } catch (error) {
      console.warn(`Taking the map snapshot failed: ${error.message}`);
      toast.show('The map couldn’t be captured. Try again.');
    } finally {
      isCapturingRef.current = false;
    }
  };
}
