import { useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { MAX_NAME_LENGTH, truncateText } from '../../format/userText';
import { isSamePosition, roundPosition } from '../../geo/positions';
import Button from '../../ui/Button';
import { DEFAULT_WAYPOINT_ICON } from '../waypointIcons';
import WaypointEditor from './WaypointEditor';

/** Saves `coordinates` as a waypoint, or opens the waypoint that is already there. */
export default function SavePlaceButton({ coordinates, defaultName }) {
  const { waypoints, map, toast } = useApp();
  const position = roundPosition(coordinates);
  const savedWaypoint = useStore(waypoints.store, (state) =>
    state.waypoints.find((waypoint) => isSamePosition(waypoint.coordinates, position)),
  );
  // `coordinates` may follow the GPS, so the position is fixed when the button is pressed.
  const [draftPosition, setDraftPosition] = useState(null);

  async function saveWaypoint(details) {
    await waypoints.addWaypoint(draftPosition, details);
    toast.show('Added to Saved places');
  }

  function handlePress() {
    if (savedWaypoint) map.openSheet('waypoint', { waypointId: savedWaypoint.id });
    else setDraftPosition(position);
  }

  const name = truncateText(defaultName ?? '', MAX_NAME_LENGTH);
  return (
    <>
      <Button
        variant="secondary"
        icon={savedWaypoint ? 'bookmark' : 'bookmark-outline'}
        label={savedWaypoint ? 'Saved' : 'Save'}
        onPress={handlePress}
      />
      {draftPosition && (
        <WaypointEditor
          title="Save this place"
          initialDetails={{ name, icon: DEFAULT_WAYPOINT_ICON, note: '' }}
          onSave={saveWaypoint}
          onClose={() => setDraftPosition(null)}
        />
      )}
    </>
  );
}
