import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsHuntFishFiltered } from '../../huntFish/hooks/useIsHuntFishFiltered';
import Chip from '../../ui/Chip';
import Icon from '../../ui/Icon';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useListedLayers } from '../hooks/useListedLayers';

/** The row of chips under the search field. They toggle the same state as the Layers panel. */
export default function LayerChips() {
  const { preferences, setLayerEnabled } = useApp().layers;
  const isFilteredByLayerId = {
    publicAccess: useStore(preferences, (state) => state.hiddenAccessTypes.length > 0),
    huntFish: useIsHuntFishFiltered(),
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {useListedLayers().map(({ id, chipLabel, icon, isEnabled }) => {
        const isFiltered = isEnabled && isFilteredByLayerId[id];
        return (
          <Chip
            key={id}
            isFloating
            icon={icon}
            label={chipLabel}
            accessibilityLabel={isFiltered ? `${chipLabel}, filtered` : chipLabel}
            isSelected={isEnabled}
            onPress={() => setLayerEnabled(id, !isEnabled)}
          >
            {isFiltered && <Icon name="funnel" size={13} color="onAccent" />}
          </Chip>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
