import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { capitalize } from '../../format/capitalize';
import Button from '../../ui/Button';
import Icon from '../../ui/Icon';
import SegmentedControl from '../../ui/SegmentedControl';
import Text from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { isFilterActive } from '../services/huntFishFilter';
import SpeciesFilter from './SpeciesFilter';

const ACTIVITY_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'hunting', label: 'Hunting' },
  { value: 'fishing', label: 'Fishing' },
];

/** The activity and species filter, which the map and the list share. */
export default function HuntFishFilter() {
  const { huntFish } = useApp();
  const filter = useStore(huntFish.store);
  const [isSpeciesOpen, setIsSpeciesOpen] = useState(false);
  const speciesText = capitalize(filter.species.join(', ')) || 'Any';
  return (
    <View style={isSpeciesOpen && styles.openFilter}>
      <SegmentedControl
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={filter.activity}
        onChange={huntFish.setActivity}
      />
      <View style={styles.row}>
        <Touchable
          label={`Species: ${speciesText}`}
          aria-expanded={isSpeciesOpen}
          onPress={() => setIsSpeciesOpen(!isSpeciesOpen)}
          style={styles.speciesButton}
        >
          <Text color="secondaryText" numberOfLines={1} style={styles.speciesText}>
            Species: <Text weight="semibold">{speciesText}</Text>
          </Text>
          <Icon name={isSpeciesOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {isFilterActive(filter) && (
          <Button
            variant="plain"
            label="Clear"
            accessibilityLabel="Clear filter"
            onPress={huntFish.clearFilter}
            style={styles.clearButton}
          />
        )}
      </View>
      {isSpeciesOpen && <SpeciesFilter />}
    </View>
  );
}

const styles = StyleSheet.create({
  openFilter: { paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  speciesButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  speciesText: { flexShrink: 1 },
  clearButton: { paddingHorizontal: 4 },
});
