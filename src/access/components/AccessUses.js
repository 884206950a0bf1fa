import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { RADII } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

const ACTIVITIES = [
  { id: 'walking', label: 'Walking', icon: 'mci:walk' },
  { id: 'bikes', label: 'Bikes', icon: 'mci:bike' },
  { id: 'dogs', label: 'Dogs', icon: 'mci:dog-side' },
  { id: 'firearms', label: 'Firearms', icon: 'mci:target' },
];

const SINGLE_COLUMN_FONT_SCALE = 1.4;
const LEVEL_COLORS = { usual: 'success', check: 'warning', restricted: 'danger' };

/** What an access type usually means for each activity. `uses` is from `ACCESS_TYPES`. */
export default function AccessUses({ uses }) {
  const colors = useColors();
  const flexBasis = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {ACTIVITIES.map(({ id, label, icon }) => (
        <View
          key={id}
          accessible
          style={[styles.use, { flexBasis, backgroundColor: colors.inset }]}
        >
          <View style={styles.heading}>
            <Icon name={icon} size={18} color={LEVEL_COLORS[uses[id].level]} />
            <Text variant="secondary" weight="semibold" color="text">
              {label}
            </Text>
          </View>
          <Text variant="secondary">{uses[id].text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  use: { flexGrow: 1, gap: 2, padding: 10, borderRadius: RADII.button },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
