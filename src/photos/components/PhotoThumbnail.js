import { Image, StyleSheet } from 'react-native';

import { RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { usePhoto } from '../hooks/usePhoto';
import PhotoPlaceholder, { PLACEHOLDER_MESSAGES } from './PhotoPlaceholder';

/** One photo of a strip. A press opens a loaded photo and retries a failed one. */
export default function PhotoThumbnail({ url, label, width, onOpen }) {
  const colors = useColors();
  const { status, uri, retryLoad, handleDecodeError } = usePhoto(url);
  const isLoaded = status === 'loaded';
  const handlePress = { loaded: onOpen, failed: retryLoad }[status];
  return (
    <Touchable
      role={handlePress ? 'button' : 'img'}
      label={isLoaded ? label : `${label}. ${PLACEHOLDER_MESSAGES[status]}`}
      disabled={!handlePress}
      onPress={handlePress}
      style={[styles.frame, { width, backgroundColor: colors.inset }]}
    >
      {isLoaded ? (
        <Image source={{ uri }} onError={handleDecodeError} style={styles.image} />
      ) : (
        <PhotoPlaceholder status={status} color={colors.secondaryText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, borderRadius: RADII.button, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
