import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Sheet from '../../map/components/Sheet';
import { useIsOnline } from '../../network/useIsOnline';
import Notice from '../../ui/Notice';
import { BASEMAPS } from '../basemapCatalogue';
import BasemapOption from './BasemapOption';

export default function BasemapSheet() {
  const { basemaps } = useApp();
  const isOnline = useIsOnline();
  const basemapId = useStore(basemaps.store, (state) => state.basemapId);
  const [refusedBasemap, setRefusedBasemap] = useState(null);
  const isUnavailable = (basemap) => basemap.onlineOnly && !isOnline;

  const chooseBasemap = (basemap) => {
    setRefusedBasemap(isUnavailable(basemap) ? basemap : null);
    if (!isUnavailable(basemap)) basemaps.selectBasemap(basemap.id);
  };

  return (
    <Sheet title="Basemap" restingFraction={0.72}>
      {refusedBasemap && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={`${refusedBasemap.name} needs a connection.`}
          message="It can’t be downloaded. Topographic, Default and Imagery work in downloaded regions."
        />
      )}
      <View role="radiogroup" aria-label="Basemap">
        {BASEMAPS.map((basemap) => (
          <BasemapOption
            key={basemap.id}
            basemap={basemap}
            isSelected={basemap.id === basemapId}
            isUnavailable={isUnavailable(basemap)}
            onPress={() => chooseBasemap(basemap)}
          />
        ))}
      </View>
    </Sheet>
  );
}
