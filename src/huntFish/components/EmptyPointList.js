import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import LoadingState from '../../ui/LoadingState';
import { useIsHuntFishFiltered } from '../hooks/useIsHuntFishFiltered';

/** Says why the list has no rows. `hasPointsOutsideView` means that some lie outside the view. */
export default function EmptyPointList({ status, hasPointsOutsideView, onShowNearest }) {
  const { huntFish, layers } = useApp();
  const isFiltered = useIsHuntFishFiltered();
  const hasLayerData = useStore(layers.store, (state) => state.layers.huntFish.version > 0);

  if (status === 'loading') return <LoadingState message="Finding places…" />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="The list couldn’t be read"
        message="Close this and try again."
      />
    );
  }
  if (!hasLayerData) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No hunting or fishing data yet"
        message="It downloads when you have a connection, then works without one."
      />
    );
  }
  if (hasPointsOutsideView) {
    return (
      <EmptyState
        icon="map-outline"
        title="No access points in view"
        message="Move the map or zoom out."
      >
        <Button variant="secondary" label="Show the nearest" onPress={onShowNearest} />
      </EmptyState>
    );
  }
  if (!isFiltered) return <EmptyState icon="map-outline" title="No access points are mapped yet" />;
  return (
    <EmptyState
      icon="funnel-outline"
      title="No access points match"
      message="Try another activity or species."
    >
      <Button variant="secondary" label="Show all places" onPress={huntFish.clearFilter} />
    </EmptyState>
  );
}
