import { View } from 'react-native';

import { useApp } from '../../app/useApp';
import HuntingAreaStatus from '../../huntFish/components/HuntingAreaStatus';
import CoordinateList from '../../location/components/CoordinateList';
import LocationActionButton from '../../location/components/LocationActionButton';
import PositionButtons from '../../location/components/PositionButtons';
import {
  formatAccuracy,
  formatFixAge,
  formatFixNote,
} from '../../location/services/describeLocation';
import Sheet from '../../map/components/Sheet';
import Button from '../../ui/Button';
import HelpLink from '../../ui/HelpLink';
import Text from '../../ui/Text';
import SavePlaceButton from '../../waypoints/components/SavePlaceButton';
import { usePositionStatus } from '../hooks/usePositionStatus';
import StatusPanel from './StatusPanel';

/** Puts the name of the land before the detail, when the position is clearly on named land. */
function addLandName(description, accessStatus) {
  const name = accessStatus?.status === 'inside' && accessStatus.feature.properties.title;
  return name ? { ...description, detail: `${name}\n${description.detail}` } : description;
}

/** The expanded status card: the position in large figures, for reading out in an emergency. */
export default function PositionSheet() {
  const { location, map } = useApp();
  const { status, fix, fixAgeMs, problem, checkedFix, accessStatus, description } =
    usePositionStatus();
  const isStale = status === 'stale';
  const fixText = fix && `${formatAccuracy(fix.accuracyM)} · ${formatFixAge(fixAgeMs)}`;

  const turnOffLocation = () => {
    location.turnOff();
    map.closeSheet();
  };

  return (
    <Sheet
      title={isStale ? 'Your last known position' : 'Your position'}
      subtitle={fixText}
      restingFraction={0.78}
    >
      <StatusPanel description={addLandName(description, accessStatus)}>
        {checkedFix && (
          <HuntingAreaStatus
            coordinates={checkedFix.coordinates}
            accuracyM={checkedFix.accuracyM}
          />
        )}
      </StatusPanel>
      {problem?.action && <LocationActionButton action={problem.action} />}
      {fix && (
        <>
          <CoordinateList isLarge coordinates={fix.coordinates} />
          <Text variant="secondary">
            Rural boundaries can be out by up to 100 m, and a fence may not follow them.
          </Text>
          <PositionButtons
            coordinates={fix.coordinates}
            title={isStale ? 'My last known position' : 'My position'}
            note={formatFixNote(fix)}
          >
            <SavePlaceButton coordinates={fix.coordinates} defaultName="" />
            <Button
              variant="secondary"
              icon="mci:crosshairs-off"
              label="Turn off"
              accessibilityLabel="Turn off location"
              onPress={turnOffLocation}
            />
          </PositionButtons>
        </>
      )}
      <View>
        <HelpLink articleId="emergency" label="In an emergency, call 111" />
        {fix && <HelpLink articleId="boundary-accuracy" label="How accurate are the boundaries?" />}
      </View>
    </Sheet>
  );
}
