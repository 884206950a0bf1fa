import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from './useColors';

const MATERIAL_PREFIX = 'mci:';

/** A decorative icon: an Ionicons name, or a MaterialCommunityIcons name after "mci:". */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const colors = useColors();
  const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialCommunityIcons : Ionicons;
  return (
    <IconSet
      aria-hidden
      name={name.replace(MATERIAL_PREFIX, '')}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
