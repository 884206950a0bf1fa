import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import LoadingState from '../../ui/LoadingState';
import Notice from '../../ui/Notice';

const FALLBACK_TEXT = 'Coordinates, your routes and your saved places still work.';

/** Says why names cannot be searched. It renders nothing once the index is in memory. */
export default function IndexNotice() {
  const { search, layers } = useApp();
  const { index, isLoaded, isDownloading } = useStore(search.store);
  const isSynchronizing = useStore(layers.store, (state) => state.isSynchronizing);
  const isOnline = useIsOnline();

  if (index) return null;
  if (!isLoaded) return <LoadingState message="Loading names…" />;
  if (isDownloading || isSynchronizing) return <LoadingState message="Downloading names…" />;
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title="Names aren’t on this phone yet."
        message={`Connect once to get them. ${FALLBACK_TEXT}`}
      />
    );
  }
  return (
    <Notice tone="warning" title="Names didn’t download." message={FALLBACK_TEXT}>
      <Button label="Retry" onPress={() => layers.synchronize()} />
    </Notice>
  );
}
