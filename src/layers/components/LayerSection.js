import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AccessLegend from '../../access/components/AccessLegend';
import { useApp } from '../../app/useApp';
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

/** One layer of the Layers panel: its toggle and, while it is on, its legend and options. */
export default function LayerSection({ layer }) {
  const { store, setLayerEnabled } = useApp().layers;
  const { id, name, icon, color, sourceBody, regionOnly, isEnabled } = layer;
  const copyMessage = useStore(store, (state) => selectCopyMessage(state, id));
  return (
    <View>
      <ListRow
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
      {isEnabled && id === 'publicAccess' && (
        <View style={styles.accessOptions}>
          <OpacitySlider />
          <AccessLegend />
        </View>
      )}
      {isEnabled && id !== 'publicAccess' && <LayerOptions layerId={id} />}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
  accessOptions: { marginTop: -8, paddingBottom: 8 },
});
