import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format/formatDate';
import Card from '../../ui/Card';
import SectionTitle from '../../ui/SectionTitle';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';

/** A titled card of `credits`, each `{ name, attribution, licence?, dataDate? }`. */
export default function CreditSection({ title, credits }) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card isList>
        {credits.map(({ name, attribution, licence, dataDate }) => (
          <View key={name} accessible style={styles.credit}>
            <Text weight="semibold">{name}</Text>
            <Text variant="secondary">{attribution}</Text>
            <View style={styles.tags}>
              {licence && <Tag label={licence} />}
              {dataDate && <Tag icon="calendar-outline" label={formatDate(dataDate)} />}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 2, paddingVertical: 12 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
});
