import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AccessLegend from '../../access/components/AccessLegend';
import { useApp } from '../../app/useApp';
import HuntFishListButton from '../../huntFish/components/HuntFishListButton';
import LayerOptions from '../../recreation/components/LayerOptions';
import Divider from '../../ui/Divider';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import Notice from '../../ui/Notice';
import Toggle from '../../ui/Toggle';
import OpacitySlider from './OpacitySlider';

function selectCopyMessage({ layers, isSynchronizing, failedLayerIds }, layerId) {
  if (layers[layerId].version === 0) {
    return isSynchronizing ? 'Downloading…' : 'Not on this phone yet';
  }
  return failedLayerIds.includes(layerId) ? 'Couldn’t be updated. Showing your saved copy.' : null;
}

function LayerRow({ layer, ...rowProps }) {
  const { store, setLayerEnabled } = useApp().layers;
  const { id, name, icon, color, sourceBody, regionOnly, isEnabled } = layer;
  const copyMessage = useStore(store, (state) => selectCopyMessage(state, id));
  return (
    <>
      <ListRow
        {...rowProps}
        title={name}
        subtitle={regionOnly ? `${sourceBody} · One region only` : sourceBody}
        leading={<IconTile icon={icon} color={color} />}
        trailing={
          <Toggle label={name} isOn={isEnabled} onChange={(isOn) => setLayerEnabled(id, isOn)} />
        }
      />
      {isEnabled && copyMessage && (
        <Notice icon="cloud-download-outline" message={copyMessage} style={styles.notice} />
      )}
    </>
  );
}

function AccessSection({ layer }) {
  return (
    <>
      <LayerRow layer={layer} />
      {layer.isEnabled && (
        <View style={styles.accessOptions}>
          <OpacitySlider />
          <AccessLegend />
        </View>
      )}
    </>
  );
}

function RecreationSection({ layer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LayerRow
        layer={layer}
        accessibilityHint="Shows or hides the legend"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <LayerOptions layerId={layer.id} />}
      {layer.id === 'huntFish' && layer.isEnabled && <HuntFishListButton />}
    </>
  );
}

/** One layer of the Layers panel. Only access land shows its legend before its row is pressed. */
export default function LayerSection({ layer }) {
  const Section = layer.id === 'publicAccess' ? AccessSection : RecreationSection;
  return (
    <View>
      <Section layer={layer} />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
  accessOptions: { marginTop: -8, paddingBottom: 8 },
});
