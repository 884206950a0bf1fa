import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { formatByteCount } from '../../format/formatQuantity';
import Text from '../../ui/Text';

const REFRESH_DELAY_MS = 500;

/** "142 MB used · 21.4 GB free", measured again as regions change while the tab is in front. */
export default function StorageSummary() {
  const { regions } = useApp();
  const isFocused = useIsFocused();
  const [storage, setStorage] = useState(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    let timer = null;
    const measureStorage = () => {
      timer = null;
      regions
        .measureStorage()
        .then(setStorage)
        .catch((error) => console.warn(`Measuring storage failed: ${error.message}`));
    };
    const scheduleMeasurement = () => {
      timer ??= setTimeout(measureStorage, REFRESH_DELAY_MS);
    };
    measureStorage();
    const unsubscribeFunctions = [regions.store, regions.progressStore].map((store) =>
      store.subscribe(scheduleMeasurement),
    );
    return () => {
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [regions, isFocused]);

  return (
    <Text variant="secondary">
      {storage
        ? `${formatByteCount(storage.usedByteCount)} used · ${formatByteCount(storage.freeByteCount)} free`
        : 'Checking storage…'}
    </Text>
  );
}
