import { StyleSheet, View } from 'react-native';

import IconTile from '../../ui/IconTile';
import Text from '../../ui/Text';
import { STATUS_COLORS } from '../../ui/theme';

// The card shares the screen with the map, so its text grows less than body text.
const MAX_FONT_SCALE = 1.5;

/** An icon tile in the colour of `tone`, with a title and detail. `trailing` ends the row. */
export default function StatusRow({ tone = 'neutral', icon, title, detail, trailing }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={STATUS_COLORS[tone]} />
      <View style={styles.text}>
        <Text weight="semibold" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="secondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
