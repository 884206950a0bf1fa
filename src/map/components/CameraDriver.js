import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../app/useApp';
import { useMapState } from '../hooks/useMapState';
import { getCameraForTarget } from '../services/getCameraForTarget';

const MOVE_DURATION_MS = 400;
const SIDE_PADDING = 28;
const CONTROLS_PADDING = 120;
const SHEET_PADDING = 56;

/** Moves the camera to the store's `cameraTarget`, clear of the controls or the open sheet. */
export default function CameraDriver() {
  const { map } = useApp();
  const topInset = useSafeAreaInsets().top;
  const cameraTarget = useMapState((state) => state.cameraTarget);
  const sheetHeight = useMapState((state) => state.sheetHeight);
  const canMove = useMapState((state) => state.isReady && state.isVisible);

  useEffect(() => {
    const { viewport, size, sheet, tool } = map.store.getState();
    const hasSheet = Boolean(sheet || tool);
    if (!cameraTarget || !canMove || (hasSheet && sheetHeight === 0)) return;
    const [top, bottom] = hasSheet
      ? [topInset + (tool ? CONTROLS_PADDING : SHEET_PADDING), sheetHeight + SHEET_PADDING]
      : [CONTROLS_PADDING, CONTROLS_PADDING];
    const padding = { top, bottom, left: SIDE_PADDING, right: SIDE_PADDING };
    const camera = getCameraForTarget(cameraTarget, { viewport, size, padding });
    if (camera) map.getView().moveCamera({ ...camera, durationMs: MOVE_DURATION_MS });
    // A sheet grows as its content loads, so its target stays until the user pans or closes it.
    if (!hasSheet) map.store.setState({ cameraTarget: null });
  }, [map, cameraTarget, sheetHeight, canMove, topInset]);

  return null;
}
