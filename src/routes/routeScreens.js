import ImportScreen from '../gpx/screens/ImportScreen';
import LibraryScreen from './screens/LibraryScreen';

export const ROUTE_SCREENS = {
  Library: { component: LibraryScreen },
  Import: { component: ImportScreen },
};
