import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import { useOpenScreenshotEditor } from '../../screenshot/hooks/useOpenScreenshotEditor';
import IconButton from '../../ui/IconButton';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { useMapState } from '../hooks/useMapState';
import { MAP_TOOLS } from '../mapTools';

/** The floating tool buttons. They scroll when a small screen leaves too little height. */
export default function MapToolbar() {
  const { map } = useApp();
  const openScreenshotEditor = useOpenScreenshotEditor();
  const pressHandlers = {
    layers: () => map.openSheet('layers'),
    basemap: () => map.openSheet('basemap'),
    measure: () => map.setTool('measure'),
    screenshot: map.requestScreenshot,
  };

  // Help requests a screenshot from another tab, so the request waits until the map is showing.
  const shouldTakeScreenshot = useMapState(
    (state) => state.isScreenshotRequested && state.isVisible && state.isReady,
  );
  useEffect(() => {
    if (!shouldTakeScreenshot) return;
    map.resetInterface();
    openScreenshotEditor();
  }, [map, shouldTakeScreenshot, openScreenshotEditor]);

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
