import { StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import { useOpenHelp } from '../../navigation/useOpenHelp';
import Card from '../../ui/Card';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import Screen from '../../ui/Screen';
import SectionTitle from '../../ui/SectionTitle';
import Text from '../../ui/Text';
import CoordinateFormatRow from '../components/CoordinateFormatRow';
import DataCheckRow from '../components/DataCheckRow';
import PhotoCacheRow from '../components/PhotoCacheRow';

export default function SettingsScreen({ navigation }) {
  const { appVersion } = useApp().services.device;
  const openHelp = useOpenHelp();
  return (
    <Screen title="Settings">
      <SectionTitle>Display</SectionTitle>
      <Card isList>
        <ListRow
          title="Units"
          subtitle="Metric: metres, kilometres and hectares"
          leading={<IconTile icon="mci:ruler" />}
        />
        <CoordinateFormatRow />
      </Card>

      <SectionTitle>Data on this phone</SectionTitle>
      <Card isList>
        <DataCheckRow />
        <PhotoCacheRow />
      </Card>

      <SectionTitle>About</SectionTitle>
      <Card isList>
        <ListRow
          title="Privacy"
          subtitle="No account, no tracking. Your location stays on your phone."
          leading={<IconTile icon="lock-closed" />}
          onPress={() => openHelp('privacy')}
        />
        <ListRow
          title="Data attributions"
          subtitle="Who makes the maps and layers"
          leading={<IconTile icon="ribbon" />}
          onPress={() => navigation.navigate('Attributions')}
        />
        <ListRow
          title="Open-source licences"
          subtitle="The software inside Fenceline"
          leading={<IconTile icon="code-slash" />}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>

      <Text variant="secondary" weight="semibold" style={[styles.footer, styles.version]}>
        Fenceline {appVersion}
      </Text>
      <Text variant="secondary" style={styles.footer}>
        Know which side of the fence you’re on. Fenceline is a guide, not a legal record of
        boundaries or rights of access.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 16, textAlign: 'center' },
  version: { marginTop: 8, marginBottom: -8 },
});
