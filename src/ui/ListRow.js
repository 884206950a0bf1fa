import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row with a title and subtitle. With `onPress` it is a button that ends in a chevron unless
 * `trailing` is given. `trailing` lies outside the button, so it can be a control of its own.
 * A boolean `isExpanded` marks a row that shows and hides the content under it.
 */
export default function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isExpanded,
  onPress,
  style,
  ...props
}) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {isExpanded !== undefined && (
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="secondaryText"
            />
          )}
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          label={[title, subtitle].filter(Boolean).join(', ')}
          aria-expanded={isExpanded}
          {...props}
          onPress={onPress}
          style={styles.content}
        >
          {content}
          {trailing === undefined && (
            <Icon name="chevron-forward" size={20} color="secondaryText" />
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
