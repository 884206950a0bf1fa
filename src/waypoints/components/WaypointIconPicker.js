import { StyleSheet, View } from 'react-native';

import MarkerBadge from '../../markers/MarkerBadge';
import { MARKER_STYLES } from '../../markers/markerStyles';
import Text from '../../ui/Text';
import { RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { getWaypointMarkerId, WAYPOINT_ICONS } from '../waypointIcons';

const getIconLabel = (iconId) => MARKER_STYLES[getWaypointMarkerId(iconId)].label;

export default function WaypointIconPicker({ value, onChange }) {
  const colors = useColors();
  const selectedStyle = { borderColor: colors.accent, backgroundColor: colors.accentTint };
  return (
    <View style={styles.picker}>
      <Text variant="secondary" weight="semibold">{`Icon: ${getIconLabel(value)}`}</Text>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {WAYPOINT_ICONS.map(({ id }) => (
          <Touchable
            key={id}
            role="radio"
            label={getIconLabel(id)}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.option, id === value && selectedStyle]}
          >
            <MarkerBadge markerId={getWaypointMarkerId(id)} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    alignItems: 'center',
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.button,
  },
});
