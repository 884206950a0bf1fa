import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
// Gesture Handler's list scrolls sideways inside a bottom sheet on Android; the core one does not.
import { FlatList } from 'react-native-gesture-handler';

import { SHEET_MARGIN } from '../../ui/theme';
import PhotoThumbnail from './PhotoThumbnail';

const PHOTO_WIDTH = 260;

/** The `photos` of a pop-up, each `{ url, credit }`. Only those near the view are fetched. */
export default function PhotoStrip({ title, photos }) {
  const navigation = useNavigation();
  const renderPhoto = ({ item, index }, width = PHOTO_WIDTH) => (
    <PhotoThumbnail
      url={item.url}
      label={`Photo ${index + 1} of ${photos.length}`}
      width={width}
      onOpen={() => navigation.navigate('PhotoViewer', { title, photos, initialIndex: index })}
    />
  );
  if (photos.length === 0) return null;
  if (photos.length === 1) return renderPhoto({ item: photos[0], index: 0 }, '100%');
  return (
    <FlatList
      horizontal
      data={photos}
      keyExtractor={(photo) => photo.url}
      renderItem={(entry) => renderPhoto(entry)}
      initialNumToRender={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SHEET_MARGIN },
  content: { gap: 8, paddingHorizontal: SHEET_MARGIN },
});
