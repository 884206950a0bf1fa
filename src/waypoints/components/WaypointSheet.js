import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AccessSummary from '../../access/components/AccessSummary';
import { useApp } from '../../app/useApp';
import CoordinateList from '../../location/components/CoordinateList';
import PositionButtons from '../../location/components/PositionButtons';
import { useCurrentCoordinates } from '../../location/hooks/useCurrentCoordinates';
import Sheet from '../../map/components/Sheet';
import MarkerBadge from '../../markers/MarkerBadge';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import { useWaypointActions } from '../hooks/useWaypointActions';
import { describeBearing } from '../services/describeBearing';
import { getWaypointMarkerId } from '../waypointIcons';
import WaypointDialogs from './WaypointDialogs';

function WaypointDetails({ waypoint }) {
  const { name, icon, note, coordinates } = waypoint;
  const actions = useWaypointActions();
  const currentCoordinates = useCurrentCoordinates();
  return (
    <>
      <Sheet
        eyebrow={
          <View style={styles.eyebrow}>
            <MarkerBadge markerId={getWaypointMarkerId(icon)} size={24} />
            <Text
              variant="secondary"
              weight="medium"
              maxFontSizeMultiplier={1.4}
              style={styles.kind}
            >
              Saved place
            </Text>
          </View>
        }
        title={name}
        subtitle={
          currentCoordinates && `From you: ${describeBearing(currentCoordinates, coordinates)}`
        }
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => actions.openDialog('menu', waypoint)}
          />
        }
      >
        {note !== '' && <Text selectable>{note}</Text>}
        <AccessSummary coordinates={coordinates} />
        <CoordinateList coordinates={coordinates} />
        <PositionButtons coordinates={coordinates} title={name} note={note}>
          <Button
            variant="secondary"
            icon="create-outline"
            label="Edit"
            onPress={() => actions.openDialog('edit', waypoint)}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete"
            onPress={() => actions.openDialog('delete', waypoint)}
          />
        </PositionButtons>
      </Sheet>
      <WaypointDialogs actions={actions} />
    </>
  );
}

/** The sheet of a waypoint. It closes when the waypoint is deleted. */
export default function WaypointSheet({ waypointId }) {
  const { waypoints, map } = useApp();
  const waypoint = useStore(waypoints.store, () => waypoints.getWaypoint(waypointId));
  useEffect(() => {
    if (!waypoint) map.closeSheet();
  }, [map, waypoint]);
  return waypoint ? <WaypointDetails waypoint={waypoint} /> : null;
}

const styles = StyleSheet.create({
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  kind: { flex: 1 },
});
