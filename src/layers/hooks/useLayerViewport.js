import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useApp } from '../../app/useApp';

/** Fills the layer sources for a second map's `viewport` while its screen has focus. */
export function useLayerViewport(viewport) {
  const { layers, map } = useApp();
  useFocusEffect(useCallback(() => layers.followViewport(viewport), [layers, viewport]));
  useFocusEffect(
    useCallback(() => () => layers.followViewport(map.store.getState().viewport), [layers, map]),
  );
}
