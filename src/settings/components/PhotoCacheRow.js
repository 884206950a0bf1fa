import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useApp } from '../../app/useApp';
import { formatByteCount } from '../../format/formatQuantity';
import ConfirmDialog from '../../ui/ConfirmDialog';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import RowAction from './RowAction';

function describeCache(byteCount) {
  if (byteCount === null) return 'Photos you’ve viewed';
  return byteCount === 0 ? 'Empty' : `${formatByteCount(byteCount)} of photos you’ve viewed`;
}

/** Shows the size of the photo cache, and clears it after a confirmation. */
export default function PhotoCacheRow() {
  const { photos, toast } = useApp();
  const [byteCount, setByteCount] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const measureCache = useCallback(() => {
    photos.getCacheByteCount().then(setByteCount, () => setByteCount(null));
  }, [photos]);
  useFocusEffect(measureCache);

  async function clearCache() {
    setIsConfirming(false);
    try {
      await photos.clearCache();
      toast.show('Photo cache cleared');
    } catch {
      toast.show('The photo cache couldn’t be cleared. Try again.');
    }
    measureCache();
  }

  return (
    <>
      <ListRow
        title="Photo cache"
        subtitle={describeCache(byteCount)}
        leading={<IconTile icon="images" />}
        trailing={
          <RowAction
            text="Clear"
            label="Clear photo cache"
            isDisabled={byteCount === 0}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear photo cache?"
          message="Photos you’ve viewed are removed, and need a connection to show again. Your regions, routes and saved places stay."
          confirmLabel="Clear photos"
          onConfirm={clearCache}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
