import { View } from 'react-native';

import AccessDetails from '../../access/components/AccessDetails';
import HuntFishRows from '../../huntFish/components/HuntFishRows';
import PhotoStrip from '../../photos/components/PhotoStrip';
import FieldRow from '../../ui/FieldRow';
import HelpLink from '../../ui/HelpLink';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';
import FeatureActions from './FeatureActions';
import FeatureDescription from './FeatureDescription';
import FeatureTags from './FeatureTags';
import TrackProfile from './TrackProfile';

// On the other layers, rules and figures matter more than the view, so they come first.
const PHOTO_FIRST_LAYER_IDS = ['huts', 'riverCoast', 'recSpots'];

function FeatureFields({ layerId, feature, rows, coordinates }) {
  const fieldRows = rows.map((row, index) => <FieldRow key={index} {...row} />);
  if (layerId === 'huntFish') {
    return (
      <View>
        <HuntFishRows feature={feature} coordinates={coordinates}>
          {fieldRows}
        </HuntFishRows>
      </View>
    );
  }
  const fields = rows.length > 0 && <View>{fieldRows}</View>;
  return layerId === 'publicAccess' ? (
    <AccessDetails feature={feature}>{fields}</AccessDetails>
  ) : (
    fields
  );
}

/** The body of a pop-up. `details` is the result of `describeFeature` for `feature`. */
export default function FeatureContent({ layer, feature, details, coordinates }) {
  const geometryType = feature.geometry.type;
  const hasPhotosFirst = PHOTO_FIRST_LAYER_IDS.includes(layer.id);
  const photoStrip = <PhotoStrip title={details.title} photos={details.photos} />;
  return (
    <>
      <FeatureTags
        tags={details.tags}
        pointCoordinates={geometryType.endsWith('Point') ? coordinates : null}
      />
      {details.isClosed && (
        <Notice
          tone="danger"
          icon="remove-circle-outline"
          title="Closed."
          message="It was listed as closed when this data was published. Check before you go."
        />
      )}
      {geometryType.endsWith('LineString') && <TrackProfile layer={layer} feature={feature} />}
      {hasPhotosFirst && photoStrip}
      <FeatureDescription text={details.description} />
      {details.notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      {feature.isGeneralised && geometryType.endsWith('Polygon') && (
        <Notice title="Simplified outline." message="Zoom in to see the mapped boundary." />
      )}
      <FeatureFields
        layerId={layer.id}
        feature={feature}
        rows={details.rows}
        coordinates={coordinates}
      />
      {!hasPhotosFirst && photoStrip}
      <FeatureActions title={details.title} webUrl={details.webUrl} coordinates={coordinates} />
      <View>
        {details.helpLinks.map((link) => (
          <HelpLink key={link.articleId} {...link} />
        ))}
        <Text variant="secondary">{details.sourceLine}</Text>
      </View>
    </>
  );
}
