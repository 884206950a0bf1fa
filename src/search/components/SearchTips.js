import { StyleSheet } from 'react-native';

import Card from '../../ui/Card';
import FieldRow from '../../ui/FieldRow';
import HelpLink from '../../ui/HelpLink';
import SectionTitle from '../../ui/SectionTitle';
import Text from '../../ui/Text';

const COORDINATE_EXAMPLES = [
  { label: 'Decimal', value: '-39.8955, 176.0416' },
  { label: 'Degrees', value: '39°53.7′S 176°02.5′E' },
  { label: 'NZTM', value: 'E 1860047 N 5579412' },
  { label: 'Topo50', value: 'BL36 600 794' },
];

/** Shows the coordinate formats that search reads. */
export default function SearchTips() {
  return (
    <>
      <SectionTitle>Type or paste coordinates</SectionTitle>
      <Card style={styles.card}>
        <Text variant="secondary" style={styles.introduction}>
          Any of these drops the pin, and so does a position that someone shared from Fenceline.
        </Text>
        {COORDINATE_EXAMPLES.map(({ label, value }) => (
          <FieldRow key={label} label={label} value={value} />
        ))}
      </Card>
      <HelpLink articleId="search" label="How search works" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  introduction: { marginBottom: 12 },
});
