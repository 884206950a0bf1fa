import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';

export function useUnreadNewsCount() {
  return useStore(useApp().news.store, ({ items }) => items.filter((item) => !item.read).length);
}
