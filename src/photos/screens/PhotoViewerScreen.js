import { useNavigation, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../geo/clamp';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import { DARK_COLORS, SCREEN_MARGIN } from '../../ui/theme';
import FullSizePhoto from '../components/FullSizePhoto';

/** Pages through a feature's photos, on a dark ground in both themes. */
export default function PhotoViewerScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { title, photos, initialIndex } = useRoute().params;
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const credit = photos[pageIndex].credit;

  const handleScroll = ({ nativeEvent }) => {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    setPageIndex(clamp(nearestIndex, 0, photos.length - 1));
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" weight="semibold" color={DARK_COLORS.text} numberOfLines={2}>
            {title}
          </Text>
          {photos.length > 1 && (
            <Text isTabular variant="secondary" color={DARK_COLORS.secondaryText}>
              {`${pageIndex + 1} of ${photos.length}`}
            </Text>
          )}
        </View>
        <IconButton
          isPlain
          icon="close"
          label="Close photo"
          color={DARK_COLORS.text}
          onPress={() => navigation.goBack()}
        />
      </View>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={(photo) => photo.url}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={handleScroll}
        renderItem={({ item, index }) => (
          <FullSizePhoto
            url={item.url}
            label={`${title}, photo ${index + 1}`}
            size={{ width, height: pageHeight }}
          />
        )}
        style={styles.pages}
      />
      <Text variant="secondary" color={DARK_COLORS.secondaryText} style={styles.credit}>
        {credit ? `Photo: ${credit}` : ''}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.tabBar },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
  pages: { flex: 1 },
  credit: { minHeight: 72, padding: SCREEN_MARGIN, textAlign: 'center' },
});
