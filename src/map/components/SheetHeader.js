import { StyleSheet, View } from 'react-native';

import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import { SHEET_MARGIN } from '../../ui/theme';

const LONG_TITLE_LENGTH = 36;

export default function SheetHeader({ title, eyebrow, subtitle, actions, onClose, onLayout }) {
  return (
    <View onLayout={onLayout} style={styles.header}>
      <View style={styles.text}>
        {eyebrow}
        <Text
          role="heading"
          variant="sheetTitle"
          style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SHEET_MARGIN,
    paddingRight: SHEET_MARGIN - 4,
    paddingBottom: 8,
  },
  text: { flex: 1, alignSelf: 'center', gap: 2, paddingRight: 4 },
  longTitle: { fontSize: 18, lineHeight: 23 },
});
