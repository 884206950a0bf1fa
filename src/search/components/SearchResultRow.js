import { StyleSheet, View } from 'react-native';

import { formatDistance } from '../../format/formatQuantity';
import { measureDistanceM } from '../../geo/measure';
import MarkerBadge from '../../markers/MarkerBadge';
import IconTile from '../../ui/IconTile';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { describeResult } from '../services/describeResult';

export default function SearchResultRow({ result, origin, onPress }) {
  const { title, subtitle, markerId, icon, color, tone } = describeResult(result);
  const isStacked = useIsLargeText();
  const distance = formatDistance(measureDistanceM(origin, result.coordinates));
  return (
    <Touchable
      label={`${title}, ${subtitle}, ${distance} away`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.symbol}>
        {markerId ? (
          <MarkerBadge markerId={markerId} size={48} />
        ) : (
          <IconTile icon={icon} color={color} tone={tone} size={36} />
        )}
      </View>
      <View style={styles.text}>
        <View style={!isStacked && styles.heading}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary" isTabular style={styles.distance}>
            {distance}
          </Text>
        </View>
        <Text variant="secondary">{subtitle}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  symbol: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
