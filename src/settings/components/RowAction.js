import { StyleSheet } from 'react-native';

import Text from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';

/** A short text button at the end of a settings row. */
export default function RowAction({ text, ...props }) {
  return (
    <Touchable {...props} style={styles.action}>
      <Text weight="semibold" color="accentText" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
