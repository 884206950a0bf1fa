import { useState } from 'react';

import { useApp } from '../../app/useApp';
import { useGpxExport } from '../../gpx/hooks/useGpxExport';
import { useShowMap } from '../../navigation/useShowMap';

/**
 * Returns the actions on waypoints and the `dialog` (`{ type, waypoint }` or null) that they need.
 * Pass the result to `WaypointDialogs`.
 */
export function useWaypointActions() {
  const { waypoints, toast } = useApp();
  const showMap = useShowMap();
  const { exportGpx } = useGpxExport();
  const [dialog, setDialog] = useState(null);

  async function deleteWaypoint(waypoint) {
    setDialog(null);
    try {
      await waypoints.deleteWaypoint(waypoint.id);
    } catch {
      toast.show('That place couldn’t be deleted. Try again.');
    }
  }

  return {
    dialog,
    openDialog: (type, waypoint) => setDialog({ type, waypoint }),
    closeDialog: () => setDialog(null),
    deleteWaypoint,
    exportWaypoint: (waypoint) => exportGpx(waypoint.name, { waypoints: [waypoint] }),
    showWaypoint(waypoint) {
      waypoints.showWaypoint(waypoint.id);
      showMap();
    },
  };
}
