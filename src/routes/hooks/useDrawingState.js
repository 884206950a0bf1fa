import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';

export function useDrawingState(selector) {
  return useStore(useApp().routes.drawing.store, selector);
}

export function useDrawingSession(selector) {
  return useStore(useApp().routes.drawing.sessionStore, selector);
}
