import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useFont } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import LoadingState from '../../ui/LoadingState';
import Screen from '../../ui/Screen';
import { LABEL_FONT_SIZE } from '../annotationStyles';
import MapCapture from '../components/MapCapture';
import ScreenshotEditor from '../components/ScreenshotEditor';

/** Route params: `snapshotUri`, and the `size`, `viewport` and `warning` of the map that it shows. */
export default function ScreenshotEditorScreen() {
  const { params } = useRoute();
  const navigation = useNavigation();
  const [image, setImage] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback((error) => {
    console.warn(`Preparing the screenshot failed: ${error.message}`);
    setHasFailed(true);
  }, []);
  const font = useFont(Inter_600SemiBold, LABEL_FONT_SIZE, handleError);

  if (hasFailed) {
    return (
      <Screen title="Screenshot" hasBackButton>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="The map couldn’t be captured"
          message="Go back to the map and try again."
        >
          <Button label="Back to the map" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (image && font) return <ScreenshotEditor image={image} size={params.size} font={font} />;
  return (
    <View style={styles.container}>
      <MapCapture {...params} onCapture={setImage} onError={handleError} />
      <View style={StyleSheet.absoluteFill}>
        <Screen title="Screenshot" hasBackButton>
          <LoadingState message="Preparing your screenshot…" />
        </Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
