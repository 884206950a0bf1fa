import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 375;

/** The field that opens Search, with a button for the user's routes and saved places. */
export default function MapSearchBar() {
  const colors = useColors();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDTH_FOR_LONG_PLACEHOLDER;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Touchable label="Search" onPress={() => navigation.navigate('Search')} style={styles.field}>
        <Icon name="search" color="secondaryText" />
        <Text
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.placeholder}
        >
          {isWide ? 'Search huts, tracks, coordinates' : 'Search the map'}
        </Text>
      </Touchable>
      <IconButton
        isPlain
        icon="bookmarks-outline"
        label="Routes and saved places"
        onPress={() => navigation.navigate('Library')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.pill,
    ...FLOATING_SHADOW,
  },
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
  },
  placeholder: { flex: 1 },
});
