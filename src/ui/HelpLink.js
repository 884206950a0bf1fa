import { StyleSheet } from 'react-native';

import { useOpenHelp } from '../navigation/useOpenHelp';
import Icon from './Icon';
import Text from './Text';
import { TOUCH_TARGET } from './theme';
import Touchable from './Touchable';

/** Opens the Help article `articleId` over the current screen. */
export default function HelpLink({ articleId, label }) {
  const openHelp = useOpenHelp();
  return (
    <Touchable role="link" label={label} onPress={() => openHelp(articleId)} style={styles.link}>
      <Icon name="help-circle-outline" size={20} color="accentText" />
      <Text variant="secondary" weight="semibold" color="accentText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
