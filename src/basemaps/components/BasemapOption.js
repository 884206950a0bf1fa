import { Image, StyleSheet, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { BASEMAP_THUMBNAILS } from '../basemapThumbnails';

/** One basemap with its thumbnail. An unavailable one still takes a press, to explain itself. */
export default function BasemapOption({ basemap, isSelected, isUnavailable, onPress }) {
  const colors = useColors();
  const note = isUnavailable ? 'Needs a connection' : basemap.description;
  return (
    <Touchable
      role="radio"
      label={`${basemap.name}, ${note}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <Image
        source={BASEMAP_THUMBNAILS[basemap.id]}
        style={[styles.thumbnail, { borderColor: colors.border }, isUnavailable && styles.faded]}
      />
      <View style={styles.text}>
        <Text weight="semibold" color={isUnavailable ? 'secondaryText' : 'text'}>
          {basemap.name}
        </Text>
        <Text variant="secondary">
          {note}
          {basemap.onlineOnly && !isUnavailable && ' · Online only'}
        </Text>
      </View>
      {isUnavailable && <Icon name="cloud-offline-outline" color="secondaryText" />}
      {isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADII.card,
  },
  thumbnail: { width: 72, height: 52, borderWidth: 1, borderRadius: RADII.button },
  faded: { opacity: 0.35 },
  text: { flex: 1 },
});
