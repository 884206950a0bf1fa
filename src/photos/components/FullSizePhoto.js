import { Image, Pressable } from 'react-native';

import { DARK_COLORS } from '../../ui/theme';
import { usePhoto } from '../hooks/usePhoto';
import PhotoPlaceholder from './PhotoPlaceholder';

/** One page of the photo viewer. */
export default function FullSizePhoto({ url, label, size }) {
  const { status, uri, retryLoad, handleDecodeError } = usePhoto(url);
  if (status === 'loaded') {
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        onError={handleDecodeError}
        style={size}
      />
    );
  }
  return (
    <Pressable role="button" disabled={status !== 'failed'} onPress={retryLoad} style={size}>
      <PhotoPlaceholder status={status} color={DARK_COLORS.secondaryText} />
    </Pressable>
  );
}
