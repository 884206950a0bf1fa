import AddRegionScreen from './screens/AddRegionScreen';
import RegionAreaScreen from './screens/RegionAreaScreen';

export const REGION_SCREENS = {
  AddRegion: { component: AddRegionScreen },
  // The swipe-back gesture would compete with panning the map and dragging its left handles.
  RegionArea: {
    component: RegionAreaScreen,
    options: { gestureEnabled: false },
    hidesTabBar: true,
  },
};
