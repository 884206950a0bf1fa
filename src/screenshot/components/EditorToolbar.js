import { StyleSheet, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { MAP_COLORS, RADII, TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { PEN_COLORS } from '../annotationStyles';

const TOOLS = {
  pen: { name: 'Pen', icon: 'mci:draw', hint: 'Drag to draw.' },
  arrow: { name: 'Arrow', icon: 'mci:arrow-top-right', hint: 'Drag from the tail to the tip.' },
  label: { name: 'Text', icon: 'mci:format-text', hint: 'Tap to add or edit. Drag to move.' },
};

function Option({ name, isSelected, onPress, children }) {
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      {children}
    </Touchable>
  );
}

/** The choice of tool and colour, with a hint for the selected tool. */
export default function EditorToolbar({ tool, color, dispatch }) {
  const colors = useColors();
  return (
    <View style={styles.toolbar}>
      <Text variant="secondary" aria-live="polite" maxFontSizeMultiplier={1.3} style={styles.hint}>
        {TOOLS[tool].hint}
      </Text>
      <View style={styles.groups}>
        <View
          role="radiogroup"
          aria-label="Tool"
          style={[styles.group, { backgroundColor: colors.inset }]}
        >
          {Object.entries(TOOLS).map(([id, { name, icon }]) => (
            <Option
              key={id}
              name={name}
              isSelected={id === tool}
              onPress={() => dispatch({ type: 'selectTool', tool: id })}
            >
              <View style={[styles.tool, id === tool && { backgroundColor: colors.accent }]}>
                <Icon name={icon} color={id === tool ? 'onAccent' : 'text'} />
              </View>
            </Option>
          ))}
        </View>
        <View role="radiogroup" aria-label="Colour" style={styles.group}>
          {PEN_COLORS.map(({ name, value }) => (
            <Option
              key={name}
              name={name}
              isSelected={value === color}
              onPress={() => dispatch({ type: 'selectColor', color: value })}
            >
              <View style={[styles.swatch, { backgroundColor: value }]}>
                {value === color && <Icon name="checkmark" size={20} color={MAP_COLORS.halo} />}
              </View>
            </Option>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 8 },
  hint: { textAlign: 'center' },
  groups: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row', borderRadius: RADII.button },
  option: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tool: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 18,
    borderColor: MAP_COLORS.halo,
  },
});
