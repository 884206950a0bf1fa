import { StyleSheet, View } from 'react-native';

import { getLayerDefinition } from '../../layers/layerDefinitions';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { DARK_COLORS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

/** Names the layer above a pop-up's title. */
export default function LayerEyebrow({ layer }) {
  const { icon, color: layerColor } = getLayerDefinition(layer.id);
  const isDark = useColors() === DARK_COLORS;
  // Layer colours are made for the basemap: none has a contrast of 4.5 on the dark surface, and
  // the access green lacks it on white.
  const iconColor = isDark ? 'secondaryText' : layerColor;
  const textColor = layer.id === 'publicAccess' && !isDark ? 'success' : iconColor;
  return (
    <View style={styles.eyebrow}>
      <Icon name={icon} size={16} color={iconColor} />
      <Text
        variant="secondary"
        weight="semibold"
        color={textColor}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {layer.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
