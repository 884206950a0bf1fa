import { StyleSheet, View } from 'react-native';

import { capitalize } from '../../format/capitalize';
import { getMarkerId } from '../../markers/getMarkerId';
import MarkerBadge from '../../markers/MarkerBadge';
import { describeOffset } from '../../popups/services/describeOffset';
import { identifyFeature } from '../../popups/services/identifyFeature';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

/** One access point of the list, with its distance and direction from `origin`. */
export default function PointRow({ point, origin, onPress }) {
  const { properties, geometry } = point;
  const { title, kind } = identifyFeature('huntFish', properties);
  const summary = [kind, capitalize(properties.species?.join(', ') ?? '')].filter(Boolean);
  const offsetText = describeOffset(origin.coordinates, geometry.coordinates, origin.name);
  return (
    <Touchable
      label={[title, ...summary, offsetText].join(', ')}
      onPress={onPress}
      style={[styles.row, { borderTopColor: useColors().border }]}
    >
      <MarkerBadge markerId={getMarkerId('huntFish', properties)} size={44} />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text isTabular variant="secondary" color="text">
          {offsetText}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {summary.join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
