import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { formatDate } from '../../format/formatDate';
import HelpLink from '../../ui/HelpLink';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';
import { getAccessType } from '../accessTypes';
import AccessSwatch from './AccessSwatch';
import AccessUses from './AccessUses';

/** The body of a parcel's pop-up: its type and what that allows, around `children`, its fields. */
export default function AccessDetails({ feature, children }) {
  const dataDate = useStore(useApp().layers.store, (state) => state.layers.publicAccess.dataDate);
  const accessType = getAccessType(feature.properties.accessType);
  if (!accessType) return children;

  return (
    <>
      <View style={styles.type}>
        <View style={styles.typeRow}>
          <AccessSwatch accessType={accessType.id} />
          <Text weight="semibold">{accessType.label}</Text>
          {accessType.hasConditions && (
            <Tag tone="warning" icon="alert-circle-outline" label="Conditions apply" />
          )}
        </View>
        <Text variant="secondary">{accessType.summary}</Text>
      </View>
      <AccessUses uses={accessType.uses} />
      {children}
      <View>
        <Text variant="secondary">
          {dataDate ? `Data from ${formatDate(dataDate)}. ` : 'This data has no date. '}
          This is general guidance: signs and the land’s manager come first.
        </Text>
        <HelpLink articleId={accessType.helpArticleId} label={`More about ${accessType.phrase}`} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  type: { gap: 4 },
  typeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
