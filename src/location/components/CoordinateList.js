import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { listCoordinateFormats } from '../../geo/formatCoordinates';
import Text from '../../ui/Text';
import { useColors } from '../../ui/useColors';

// Both give about 29 points, at which an NZTM position still fits on one line of most phones.
const MAX_FONT_SCALES = { large: 1.3, inline: 1.8 };

/** `coordinates` in each format, in the user's order. `isLarge` suits reading out loud. */
export default function CoordinateList({ coordinates, isLarge }) {
  const colors = useColors();
  const coordFormat = useStore(useApp().settings.store, (state) => state.coordFormat);
  return (
    <View>
      {listCoordinateFormats(coordinates, coordFormat).map(({ id, label, text }, index) => (
        <View
          key={id}
          accessible
          style={[
            styles.format,
            !isLarge && styles.inlineFormat,
            index > 0 && { borderTopWidth: 1, borderTopColor: colors.border },
          ]}
        >
          <Text variant="secondary">{label}</Text>
          <Text
            selectable
            isTabular
            variant={isLarge ? 'sheetTitle' : 'body'}
            weight="semibold"
            maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALES.large : MAX_FONT_SCALES.inline}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  format: { paddingVertical: 8 },
  inlineFormat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
