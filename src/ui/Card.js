import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Divider from './Divider';
import { RADII } from './theme';
import { useColors } from './useColors';

/** A bordered card. `isList` separates its children, usually `ListRow`s, with dividers. */
export default function Card({ isList, style, children, ...props }) {
  const colors = useColors();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View {...props} style={[styles.card, surfaceStyle, isList && styles.list, style]}>
      {isList
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderWidth: 1, borderRadius: RADII.card },
  list: { paddingVertical: 2 },
});
