import { ScrollView, StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import { useOpenScreenshotEditor } from '../../screenshot/hooks/useOpenScreenshotEditor';
import IconButton from '../../ui/IconButton';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

/** The floating tool buttons. They scroll when a small screen leaves too little height. */
export default function MapToolbar() {
  const { map } = useApp();
  const openScreenshotEditor = useOpenScreenshotEditor();
  const tools = [
    { icon: 'layers-outline', label: 'Layers', onPress: () => map.openSheet('layers') },
    { icon: 'map-outline', label: 'Basemap', onPress: () => map.openSheet('basemap') },
    { icon: 'mci:ruler', label: 'Measure', onPress: () => map.setTool('measure') },
    { icon: 'camera-outline', label: 'Screenshot', onPress: () => openScreenshotEditor() },
  ];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      style={[styles.toolbar, { backgroundColor: useColors().surface }]}
    >
      {tools.map((tool) => (
        <IconButton key={tool.label} isPlain {...tool} />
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
