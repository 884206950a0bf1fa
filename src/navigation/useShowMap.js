import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that switches to the Map tab and pops its stack back to the map. */
export function useShowMap() {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('MapTab', { screen: 'Map', pop: true }),
    [navigation],
  );
}
