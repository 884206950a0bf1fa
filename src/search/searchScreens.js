import SearchScreen from './screens/SearchScreen';

export const SEARCH_SCREENS = {
  Search: { component: SearchScreen, options: { animation: 'fade' } },
};
