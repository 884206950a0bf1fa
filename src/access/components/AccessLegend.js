import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import HelpLink from '../../ui/HelpLink';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { ACCESS_TYPES } from '../accessTypes';
import AccessLegendEntry from './AccessLegendEntry';

const SINGLE_COLUMN_FONT_SCALE = 1.2;

function TextButton({ label, icon, ...props }) {
  return (
    <Touchable label={label} {...props} style={styles.textButton}>
      <Text variant="secondary" weight="semibold" color="accentText" style={styles.buttonLabel}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color="accentText" />}
    </Touchable>
  );
}

/** The legend of access types. Each entry shows or hides its type on the map. */
export default function AccessLegend() {
  const { preferences } = useApp().layers;
  const hiddenIds = useStore(preferences, (state) => state.hiddenAccessTypes);
  const [isExplained, setIsExplained] = useState(false);
  const isSingleColumn = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE || isExplained;

  const setHiddenIds = (hiddenAccessTypes) => preferences.setState({ hiddenAccessTypes });
  const toggleType = (id) =>
    setHiddenIds(
      hiddenIds.includes(id) ? hiddenIds.filter((other) => other !== id) : [...hiddenIds, id],
    );

  return (
    <View>
      <View style={styles.grid}>
        {ACCESS_TYPES.map((accessType) => (
          <AccessLegendEntry
            key={accessType.id}
            accessType={accessType}
            isShown={!hiddenIds.includes(accessType.id)}
            isExplained={isExplained}
            onPress={() => toggleType(accessType.id)}
            style={isSingleColumn ? styles.fullEntry : styles.halfEntry}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <TextButton
          label="What each type means"
          icon={isExplained ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExplained}
          onPress={() => setIsExplained(!isExplained)}
        />
        {hiddenIds.length > 0 ? (
          <TextButton label="Show all" onPress={() => setHiddenIds([])} />
        ) : (
          <Text variant="secondary">Tap a type to hide it</Text>
        )}
      </View>
      {isExplained && <HelpLink articleId="access-colours" label="More about the colours" />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  halfEntry: { flexGrow: 1, flexBasis: '40%' },
  fullEntry: { width: '100%' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  textButton: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  buttonLabel: { flexShrink: 1 },
});
