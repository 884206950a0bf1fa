import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Button from '../../ui/Button';
import DialogModal from '../../ui/DialogModal';
import EmptyState from '../../ui/EmptyState';
import HelpLink from '../../ui/HelpLink';
import Screen, { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import { useColors } from '../../ui/useColors';
import RegionCard from '../components/RegionCard';
import RegionDialogs from '../components/RegionDialogs';
import StorageSummary from '../components/StorageSummary';
import { useRegionActions } from '../hooks/useRegionActions';

function NoRegions() {
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="No regions yet"
      message="Download an area to use maps without signal."
    >
      <HelpLink articleId="download-a-region" label="How downloads work" />
    </EmptyState>
  );
}

export default function RegionsScreen() {
  const app = useApp();
  const colors = useColors();
  const navigation = useNavigation();
  const actions = useRegionActions();
  const regions = useStore(app.regions.store, (state) => state.regions);
  const [dialog, setDialog] = useState(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const openMenu = useCallback((region) => setDialog({ type: 'menu', region }), []);
  const requestCancel = useCallback(
    (region) => {
      // Cancelling an update removes nothing, so it needs no confirmation.
      if (region.completedAt) actions.cancelDownload(region);
      else setDialog({ type: 'cancel', region });
    },
    [actions],
  );

  async function checkRegions() {
    setIsRefreshing(true);
    await Promise.allSettled([app.layers.synchronize(), app.regions.verifyRegions()]);
    setIsRefreshing(false);
  }

  const addButton = (
    <Button isPill icon="add" label="Add region" onPress={() => navigation.navigate('AddRegion')} />
  );
  return (
    <Screen title="Regions" isScrollable={false} action={addButton}>
      <FlatList
        data={regions}
        renderItem={({ item }) => (
          <RegionCard
            region={item}
            actions={actions}
            onOpenMenu={openMenu}
            onCancel={requestCancel}
          />
        )}
        initialNumToRender={7}
        windowSize={5}
        ListHeaderComponent={StorageSummary}
        ListEmptyComponent={NoRegions}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={checkRegions}
            tintColor={colors.secondaryText}
          />
        }
      />
      {dialog && (
        <DialogModal>
          <RegionDialogs dialog={dialog} actions={actions} onChange={setDialog} />
        </DialogModal>
      )}
    </Screen>
  );
}
