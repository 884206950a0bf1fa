import { FlatList, StyleSheet } from 'react-native';

import licences from '../../../assets/licences.json';
import Divider from '../../ui/Divider';
import ListRow from '../../ui/ListRow';
import Screen, { SCREEN_CONTENT_STYLE } from '../../ui/Screen';

export default function LicencesScreen({ navigation }) {
  return (
    <Screen title="Open-source licences" hasBackButton isScrollable={false}>
      <FlatList
        data={licences.packages}
        keyExtractor={(item) => item.name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            onPress={() => navigation.navigate('Licence', { name: item.name })}
          />
        )}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
