import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Icon from '../../ui/Icon';
import { FLOATING_SHADOW } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

const BUTTON_SIZE = 56;

/** Turns location on and follows the position. Its arrow is solid while the map follows. */
export default function LocateButton() {
  const { location } = useApp();
  const colors = useColors();
  const isSearching = useStore(location.store, (state) => state.status === 'searching');
  const hasFix = useStore(location.store, (state) => state.fix !== null);
  const isFollowing = useStore(location.followStore, (state) => state.isFollowing) && hasFix;
  return (
    <Touchable
      label="Locate"
      accessibilityHint="Centres the map on your position and follows it"
      aria-selected={isFollowing}
      aria-busy={isSearching}
      onPress={location.locate}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      {isSearching ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon
          name={isFollowing ? 'navigate' : 'navigate-outline'}
          size={26}
          color="onAccent"
          style={styles.icon}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
    ...FLOATING_SHADOW,
  },
  // The arrow's centre of mass is above and to the right of its box's centre.
  icon: { marginTop: 2, marginRight: 2 },
});
