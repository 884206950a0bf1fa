import { Image } from 'react-native';

import { MARKER_IMAGES } from './markerImages';

/** The badge that the map draws for `markerId`, for legends and lists. It is decorative. */
export default function MarkerBadge({ markerId, size = 40 }) {
  return (
    <Image source={MARKER_IMAGES[markerId]} style={{ width: size, height: size }} aria-hidden />
  );
}
