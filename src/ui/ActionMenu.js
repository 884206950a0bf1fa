import { StyleSheet, View } from 'react-native';

import Button from './Button';
import Dialog from './Dialog';
import Icon from './Icon';
import Text from './Text';
import { TOUCH_TARGET } from './theme';
import Touchable from './Touchable';

/** A modal list of `actions`, each `{ label, icon, isDestructive, onPress }`. It closes first. */
export default function ActionMenu({ title, actions, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            label={label}
            style={styles.action}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon name={icon} color={isDestructive ? 'danger' : 'secondaryText'} />
            <Text weight="medium" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button variant="secondary" label="Close" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 16 },
  label: { flex: 1 },
});
