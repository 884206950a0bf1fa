import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { capitalize } from '../../format/capitalize';
import { useLayerQuery } from '../../layers/hooks/useLayerQuery';
import Chip from '../../ui/Chip';
import Text from '../../ui/Text';

const querySpecies = (layers) => layers.listSpecies('huntFish');

/** A chip for each species in the stored data, and for each selected one that has left it. */
export default function SpeciesFilter() {
  const { huntFish } = useApp();
  const { activity, species: selectedNames } = useStore(huntFish.store);
  const { status, value: storedNames } = useLayerQuery(querySpecies);
  const names = [
    ...new Set([...(storedNames ?? []).map((name) => name.toLowerCase()), ...selectedNames]),
  ].sort();

  if (status === 'loading') return null;
  if (names.length === 0) {
    return <Text variant="secondary">The data on this phone lists no species.</Text>;
  }
  return (
    <View style={styles.filter}>
      <View style={styles.chips}>
        {names.map((name) => (
          <Chip
            key={name}
            label={capitalize(name)}
            icon={selectedNames.includes(name) ? 'checkmark' : undefined}
            isSelected={selectedNames.includes(name)}
            onPress={() => huntFish.toggleSpecies(name)}
          />
        ))}
      </View>
      {selectedNames.length > 0 && activity !== 'fishing' && (
        <Text variant="secondary">
          Restricted and no-hunting areas, and areas that list no species, stay on the map.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
});
