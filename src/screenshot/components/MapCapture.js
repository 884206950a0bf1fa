import { Skia } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import MapCredits from '../../map/components/MapCredits';
import Text from '../../ui/Text';
import { LIGHT_COLORS, MAP_COLORS } from '../../ui/theme';

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

async function captureImage(device, viewRef) {
  // `onLoad` fires when the image is decoded, one frame before it is drawn.
  await waitForFrame();
  await waitForFrame();
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBase64(await device.captureView(viewRef)),
  );
  if (!image) throw new Error('The captured view is not a valid PNG.');
  return image;
}

/**
 * Shows the map's snapshot at its own `size` with the scale bar, attribution and any `warning`,
 * and passes a Skia image of that to `onCapture`. Both callbacks must be stable.
 */
export default function MapCapture({ snapshotUri, size, viewport, warning, onCapture, onError }) {
  const { device } = useApp().services;
  const viewRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) captureImage(device, viewRef).then(onCapture, onError);
  }, [isLoaded, device, onCapture, onError]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.capture, size]}>
      <Image
        testID="map-snapshot"
        source={{ uri: snapshotUri }}
        fadeDuration={0}
        style={size}
        onLoad={() => setIsLoaded(true)}
        onError={() => onError(new Error('The map snapshot could not be decoded.'))}
      />
      {warning && (
        <Text
          variant="secondary"
          weight="semibold"
          color={LIGHT_COLORS.warning}
          maxFontSizeMultiplier={1.2}
          style={styles.warning}
        >
          {warning}
        </Text>
      )}
      <MapCredits viewport={viewport} style={styles.credits} />
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { backgroundColor: MAP_COLORS.sea },
  warning: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    padding: 8,
    textAlign: 'center',
    backgroundColor: LIGHT_COLORS.warningTint,
  },
  credits: { position: 'absolute', right: 12, bottom: 12, left: 12 },
});
