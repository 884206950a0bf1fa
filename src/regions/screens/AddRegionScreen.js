import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import LoadingState from '../../ui/LoadingState';
import Notice from '../../ui/Notice';
import Screen, { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import SearchField from '../../ui/SearchField';
import SectionTitle from '../../ui/SectionTitle';
import CatalogueRow from '../components/CatalogueRow';
import { useDefaultBasemapId } from '../hooks/useDefaultBasemapId';
import { filterCatalogue } from '../services/filterCatalogue';

function EmptyCatalogue() {
  const { layers } = useApp();
  const isOnline = useIsOnline();
  const hasManifest = useStore(layers.store, (state) => Boolean(state.lastManifestAt));
  const hasFault = useStore(layers.store, (state) => Boolean(state.fileStoreFault));
  if (hasManifest) {
    return <EmptyState icon="map-outline" message="None are listed. Choose an area on the map." />;
  }
  if (!isOnline) {
    return <EmptyState icon="cloud-offline-outline" message="This list needs a connection." />;
  }
  if (!hasFault) return <LoadingState message="Loading regions…" />;
  return (
    <EmptyState icon="cloud-offline-outline" tone="warning" message="The list couldn’t be loaded.">
      <Button variant="secondary" label="Retry" onPress={() => layers.synchronize()} />
    </EmptyState>
  );
}

function NoMatches() {
  return (
    <EmptyState
      icon="search"
      title="No regions match"
      message="Try another name, or choose an area on the map."
    />
  );
}

/** Offers both ways to add a region: a rectangle on the map, or the publisher's catalogue. */
export default function AddRegionScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const basemapId = useDefaultBasemapId();
  const catalogue = useStore(useApp().layers.store, (state) => state.catalogue);
  const [query, setQuery] = useState('');
  const openEntry = useCallback(
    ({ name, bbox, minZoom, maxZoom }) =>
      navigation.navigate('RegionArea', { name, bbox, minZoom, maxZoom }),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Notice
          tone="accent"
          icon="cloud-offline-outline"
          message="You’re offline. A region you add now downloads when you’re back online."
        />
      )}
      <Card isList>
        <ListRow
          title="Choose an area on the map"
          subtitle="Drag a rectangle around your trip"
          leading={<IconTile icon="scan" size={56} />}
          onPress={() => navigation.navigate('RegionArea')}
        />
      </Card>
      <SectionTitle>Or pick a ready-made region</SectionTitle>
      {catalogue.length > 0 && (
        <SearchField placeholder="Search regions" value={query} onChangeText={setQuery} />
      )}
    </View>
  );
  return (
    <Screen title="Add region" hasBackButton isScrollable={false}>
      <FlatList
        data={filterCatalogue(catalogue, query)}
        renderItem={({ item }) => (
          <CatalogueRow entry={item} basemapId={basemapId} onPress={openEntry} />
        )}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={catalogue.length > 0 ? NoMatches : EmptyCatalogue}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 12 } });
