import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Sheet from '../../map/components/Sheet';
import IconButton from '../../ui/IconButton';
import { useStoredFeature } from '../hooks/useStoredFeature';
import { createShareText } from '../services/createShareText';
import { describeFeature } from '../services/describeFeature';
import { getFeatureCoordinates } from '../services/getFeatureCoordinates';
import FeatureContent from './FeatureContent';
import LayerEyebrow from './LayerEyebrow';
import MissingFeature from './MissingFeature';

/**
 * The pop-up of a feature of any layer. Optional: `coordinates`, where it was pressed; `title`,
 * shown until the feature loads; `onClose`, which replaces closing the sheet.
 */
export default function FeatureSheet({ layerId, featureId, coordinates, title, onClose }) {
  const { layers, settings, services } = useApp();
  const layer = useStore(layers.store, (state) => state.layers[layerId]);
  const { status, feature } = useStoredFeature(layerId, featureId);
  const details = useMemo(
    () => feature && describeFeature(layer, feature.properties),
    [layer, feature],
  );
  const featureCoordinates = feature && getFeatureCoordinates(feature, coordinates);

  const shareFeature = () => {
    const { coordFormat } = settings.store.getState();
    services.device.shareText(createShareText(details, featureCoordinates, coordFormat));
  };

  return (
    <Sheet
      title={details?.title ?? title ?? 'Details'}
      eyebrow={<LayerEyebrow layer={layer} />}
      actions={feature && <IconButton icon="share-outline" label="Share" onPress={shareFeature} />}
      onClose={onClose}
    >
      {feature ? (
        <FeatureContent
          layer={layer}
          feature={feature}
          details={details}
          coordinates={featureCoordinates}
        />
      ) : (
        <MissingFeature layerId={layerId} status={status} coordinates={coordinates} />
      )}
    </Sheet>
  );
}
