import { memo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { formatByteCount } from '../../format/formatQuantity';
import { containsBbox } from '../../geo/bbox';
import Card from '../../ui/Card';
import ListRow from '../../ui/ListRow';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useRegionEstimate } from '../hooks/useRegionEstimate';
import { MAX_REGION_ZOOM } from '../services/regionSchema';
import { isUsable } from '../services/regionStates';
import LocatorMap from './LocatorMap';

/** A region of the publisher's catalogue, with its size on `basemapId`. */
function CatalogueRow({ entry, basemapId, onPress }) {
  const { byteCount } = useRegionEstimate({
    bbox: entry.bbox,
    maxZoom: Math.min(entry.maxZoom, MAX_REGION_ZOOM),
    basemapId,
  });
  const isDownloaded = useStore(useApp().regions.store, ({ regions }) =>
    regions.some((region) => isUsable(region) && containsBbox(region.bbox, entry.bbox)),
  );
  const isLargeText = useIsLargeText();
  const sizeText = isDownloaded ? 'On this phone' : `About ${formatByteCount(byteCount)}`;
  return (
    <Card isList>
      <ListRow
        title={entry.name}
        subtitle={[sizeText, entry.description].filter(Boolean).join('\n')}
        leading={!isLargeText && <LocatorMap bbox={entry.bbox} />}
        onPress={() => onPress(entry)}
      />
    </Card>
  );
}

export default memo(CatalogueRow);
