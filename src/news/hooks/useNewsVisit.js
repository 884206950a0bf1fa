import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useApp } from '../../app/useApp';

/**
 * Marks the news as read when the user leaves the screen or the app, so that the unread dots last
 * for the visit. Returns the time at which the visit began.
 */
export function useNewsVisit() {
  const { news } = useApp();
  const [visitedAt, setVisitedAt] = useState(() => Date.now());
  useFocusEffect(
    useCallback(() => {
      setVisitedAt(Date.now());
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') news.markAllRead();
        if (appState === 'active') setVisitedAt(Date.now());
      });
      return () => {
        subscription.remove();
        news.markAllRead();
      };
    }, [news]),
  );
  return visitedAt;
}
