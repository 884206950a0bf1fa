import { StyleSheet, View } from 'react-native';

import Text from '../../ui/Text';
import { MAP_COLORS } from '../../ui/theme';
import { useAttribution } from '../hooks/useAttribution';
import { chooseScaleBar } from '../services/chooseScaleBar';

/** The scale bar for `viewport` and the attribution, on plates that stay legible over imagery. */
export default function MapCredits({ viewport, style }) {
  const { label, width } = chooseScaleBar(viewport);
  const attribution = useAttribution();
  return (
    <View style={[styles.credits, style]}>
      <View accessible aria-label={`Scale bar: ${label}`} style={[styles.plate, styles.scale]}>
        <Text
          variant="caption"
          weight="semibold"
          color={MAP_COLORS.ink}
          isTabular
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
        <View style={[styles.bar, { width }]} />
      </View>
      <Text
        variant="caption"
        weight="regular"
        color={MAP_COLORS.ink}
        maxFontSizeMultiplier={1.2}
        style={[styles.plate, styles.attribution]}
      >
        {attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { alignItems: 'flex-start', gap: 2, pointerEvents: 'none' },
  plate: { paddingHorizontal: 4, borderRadius: 4, backgroundColor: MAP_COLORS.plate },
  scale: { paddingBottom: 3 },
  bar: { height: 5, borderWidth: 2, borderTopWidth: 0, borderColor: MAP_COLORS.ink },
  attribution: { fontSize: 10, lineHeight: 14 },
});
