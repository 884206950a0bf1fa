import { StyleSheet } from 'react-native';

import Sheet from '../../map/components/Sheet';
import RegionOutlineToggle from '../../regions/components/RegionOutlineToggle';
import HelpLink from '../../ui/HelpLink';
import { useListedLayers } from '../hooks/useListedLayers';
import LayerSection from './LayerSection';

export default function LayersSheet() {
  return (
    <Sheet title="Layers" restingFraction={0.72} contentStyle={styles.content}>
      {useListedLayers().map((layer) => (
        <LayerSection key={layer.id} layer={layer} />
      ))}
      <RegionOutlineToggle />
      <HelpLink articleId="layers-panel" label="How layers work" />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
