import { StyleSheet, View } from 'react-native';

import { useCurrentCoordinates } from '../../location/hooks/useCurrentCoordinates';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';
import { describeOffset } from '../services/describeOffset';

/** The tags under a pop-up's title, then the distance from the user to `pointCoordinates`. */
export default function FeatureTags({ tags, pointCoordinates }) {
  const userCoordinates = useCurrentCoordinates();
  const hasOffset = Boolean(userCoordinates && pointCoordinates);
  if (tags.length === 0 && !hasOffset) return null;
  return (
    <View style={styles.tags}>
      {tags.map((label) => (
        <Tag key={label} label={label} />
      ))}
      {hasOffset && (
        <Text isTabular variant="secondary">
          {describeOffset(userCoordinates, pointCoordinates, 'you')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
