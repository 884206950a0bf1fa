import { StyleSheet, View } from 'react-native';

import { useOpenHelp } from '../../navigation/useOpenHelp';
import Icon from '../../ui/Icon';
import { getToneColors, RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import StatusRow from './StatusRow';

/** A tinted status for a sheet. It opens `description.help` when there is one. */
export default function StatusPanel({ description, children }) {
  const { tone = 'neutral', title, detail, help } = description;
  const openHelp = useOpenHelp();
  const { background } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.panel, { backgroundColor: background }]}>
      {help ? (
        <Touchable
          role="link"
          label={`${title}. ${detail}`}
          accessibilityHint={`Opens Help: ${help.label}`}
          hitSlop={12}
          onPress={() => openHelp(help.articleId)}
        >
          <StatusRow
            {...description}
            trailing={<Icon name="help-circle-outline" color="secondaryText" />}
          />
        </Touchable>
      ) : (
        <StatusRow {...description} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 8, padding: 12, borderRadius: RADII.card } });
