import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

const MAX_FULL_LENGTH = 320;
const PREVIEW_LENGTH = 220;

/** A description. A long one starts shortened, so that the notices and fields stay in reach. */
export default function FeatureDescription({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') return null;
  if (text.length <= MAX_FULL_LENGTH) return <Text>{text}</Text>;

  const preview = `${text.slice(0, PREVIEW_LENGTH).replace(/[\s,.;:]+\S*$/, '')}…`;
  return (
    <View>
      <Text>{isExpanded ? text : preview}</Text>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={12}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text weight="semibold" color="accentText">
          {isExpanded ? 'Show less' : 'Read more'}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', paddingTop: 4 } });
