import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useCurrentCoordinates } from '../../location/hooks/useCurrentCoordinates';
import { useMapState } from '../../map/hooks/useMapState';
import MarkerBadge from '../../markers/MarkerBadge';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import Text from '../../ui/Text';
import { useWaypointActions } from '../hooks/useWaypointActions';
import { describeBearing } from '../services/describeBearing';
import { getWaypointMarkerId } from '../waypointIcons';
import WaypointDialogs from './WaypointDialogs';

function WaypointRow({ waypoint, origin, actions }) {
  return (
    <Card style={styles.card}>
      <ListRow
        title={waypoint.name}
        subtitle={describeBearing(origin, waypoint.coordinates)}
        leading={<MarkerBadge markerId={getWaypointMarkerId(waypoint.icon)} size={48} />}
        onPress={() => actions.showWaypoint(waypoint)}
        trailing={
          <IconButton
            isPlain
            icon="ellipsis-horizontal"
            color="secondaryText"
            label={`More options for ${waypoint.name}`}
            onPress={() => actions.openDialog('menu', waypoint)}
          />
        }
      />
    </Card>
  );
}

function EmptyWaypointList() {
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No saved places"
      message="Press and hold the map to drop a pin, then tap Save."
    />
  );
}

/** The virtualised list of waypoints, measured from the user or else from the map's centre. */
export default function WaypointList() {
  const waypoints = useStore(useApp().waypoints.store, (state) => state.waypoints);
  const actions = useWaypointActions();
  const currentCoordinates = useCurrentCoordinates();
  const mapCenter = useMapState((state) => state.viewport.center);
  const originText = currentCoordinates ? 'where you are' : 'the centre of the map';
  return (
    <>
      <FlatList
        data={waypoints}
        windowSize={7}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          waypoints.length > 0 ? (
            <Text variant="secondary">{`Distance and bearing from ${originText}`}</Text>
          ) : null
        }
        ListEmptyComponent={EmptyWaypointList}
        renderItem={({ item }) => (
          <WaypointRow waypoint={item} origin={currentCoordinates ?? mapCenter} actions={actions} />
        )}
      />
      <WaypointDialogs actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingLeft: 12, paddingRight: 0 },
});
