import { StyleSheet, View } from 'react-native';

import { useOpenHelp } from '../../navigation/useOpenHelp';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

export default function EmergencyCard({ article }) {
  const openHelp = useOpenHelp();
  return (
    <Touchable
      label={`${article.title}, ${article.summary}`}
      onPress={() => openHelp(article.id)}
      style={[styles.card, { backgroundColor: useColors().dangerTint }]}
    >
      <Icon name={article.icon} size={24} color="danger" />
      <View style={styles.text}>
        <Text weight="semibold" color="danger">
          {article.title}
        </Text>
        <Text variant="secondary" color="danger">
          {article.summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
