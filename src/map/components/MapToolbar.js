import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import { useOpenScreenshotEditor } from '../../screenshot/hooks/useOpenScreenshotEditor';
import IconButton from '../../ui/IconButton';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { useMapState } from '../hooks/useMapState';
import { MAP_TOOLS } from '../mapTools';

/**
 * Calls `takeScreenshot` for a request from another tab, once the map is showing and drawn.
 * Android discards the tiles of a hidden map, so its first frames are blank.
 */
function useRequestedScreenshot(takeScreenshot) {
  const { map } = useApp();
  const isPending = useMapState(
    (state) => state.isScreenshotRequested && state.isVisible && state.isReady,
  );
  const completeRequest = useEffectEvent(() => {
    map.resetInterface();
    takeScreenshot();
  });
  useEffect(() => {
    if (!isPending) return undefined;
    let isCancelled = false;
    map
      .getView()
      .waitForRender()
      .then(() => !isCancelled && completeRequest());
    return () => {
      isCancelled = true;
    };
  }, [map, isPending]);
}

/** The floating tool buttons. They scroll when a small screen leaves too little height. */
export default function MapToolbar() {
  const { map } = useApp();
  const openScreenshotEditor = useOpenScreenshotEditor();
  const pressHandlers = {
    layers: () => map.openSheet('layers'),
    basemap: () => map.openSheet('basemap'),
    measure: () => map.setTool('measure'),
    screenshot: openScreenshotEditor,
  };

  useRequestedScreenshot(openScreenshotEditor);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      style={[styles.toolbar, { backgroundColor: useColors().surface }]}
    >
      {MAP_TOOLS.map(({ id, icon, label }) => (
        <IconButton key={id} isPlain icon={icon} label={label} onPress={pressHandlers[id]} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '100%',
    borderRadius: TOUCH_TARGET / 2,
    ...FLOATING_SHADOW,
  },
});
