import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { getBasemap } from '../../basemaps/basemapCatalogue';
import { useBasemapDisplay } from '../../basemaps/hooks/useBasemapDisplay';
import { useMapState } from '../hooks/useMapState';

/** Matches the status bar to the basemap under it, which does not follow the light or dark theme. */
export default function MapStatusBar() {
  const isFocused = useIsFocused();
  const { basemapId } = useBasemapDisplay(useMapState((state) => state.viewport));
  if (!isFocused) return null;
  return <StatusBar style={getBasemap(basemapId).tilesetId === 'imagery' ? 'light' : 'dark'} />;
}
