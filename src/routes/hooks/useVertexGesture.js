import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestHandle } from '../services/vertexHandles';

/** A touch this close to a vertex belongs to the gesture and never reaches the map. */
export const GRAB_RADIUS = 24;

const DRAG_THRESHOLD = 6;

/**
 * Returns a gesture that claims a touch on one of `handles` (a shared value of `listHandles`)
 * as it lands. The hit test runs on the UI thread, so the map never starts to pan.
 * The callbacks of the memoised `input` run on the JavaScript thread: `onGrab()`, then either
 * `onTap(point)` or `onDrag(index, point)` and `onDrop()`, and always `onRelease()` last.
 */
export function useVertexGesture(handles, input) {
  const grab = useSharedValue(null);

  // A gesture that is detached in mid-drag is never finalised.
  useEffect(() => input.onRelease, [input]);

  return useMemo(() => {
    const { onGrab, onTap, onDrag, onDrop, onRelease } = input;
    return Gesture.Manual()
      .onTouchesDown(({ changedTouches: [{ id, x, y }] }, stateManager) => {
        'worklet';
        if (grab.get()) return;
        const handle = findNearestHandle(handles.get(), [x, y], GRAB_RADIUS);
        if (!handle) {
          stateManager.fail();
          return;
        }
        grab.set({ touchId: id, x, y, handle, isDragging: false });
        stateManager.begin();
        stateManager.activate();
        scheduleOnRN(onGrab);
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet';
        const start = grab.get();
        const touch = changedTouches.find(({ id }) => id === start?.touchId);
        if (!touch) return;
        const deltaX = touch.x - start.x;
        const deltaY = touch.y - start.y;
        if (!start.isDragging && Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD) return;
        grab.set({ ...start, isDragging: true });
        const point = [start.handle.x + deltaX, start.handle.y + deltaY];
        scheduleOnRN(onDrag, start.handle.index, point);
      })
      .onTouchesUp(({ changedTouches }, stateManager) => {
        'worklet';
        const start = grab.get();
        if (!changedTouches.some(({ id }) => id === start?.touchId)) return;
        if (start.isDragging) scheduleOnRN(onDrop);
        else scheduleOnRN(onTap, [start.x, start.y]);
        stateManager.end();
      })
      .onTouchesCancelled((_, stateManager) => {
        'worklet';
        if (grab.get()) stateManager.fail();
      })
      .onFinalize(() => {
        'worklet';
        if (!grab.get()) return;
        grab.set(null);
        scheduleOnRN(onRelease);
      });
  }, [grab, handles, input]);
}
