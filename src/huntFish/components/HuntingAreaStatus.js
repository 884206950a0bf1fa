import { StyleSheet, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { useHuntingArea } from '../hooks/useHuntingArea';
import { describeHuntingArea } from '../services/describeHuntingArea';
import { getHuntingStatus } from '../services/huntingRules';

/** Names the hunting area at a position, for the access status card. Elsewhere it is empty. */
export default function HuntingAreaStatus({ coordinates, accuracyM }) {
  const { status, area } = useHuntingArea(coordinates, accuracyM) ?? {};
  if (!area) return null;

  const { name, rule } = describeHuntingArea(area);
  const { tone } = getHuntingStatus(area.properties);
  const textProps = { variant: 'secondary', maxFontSizeMultiplier: 1.4 };
  return (
    <View accessible style={styles.row}>
      <Icon name="mci:target" size={18} color={tone} />
      <Text {...textProps} style={styles.text}>
        {status === 'inside' ? `In ${name}` : `Too close to the edge of ${name} to be sure`}
        {' · '}
        <Text {...textProps} weight="semibold" color={tone}>
          {rule}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
