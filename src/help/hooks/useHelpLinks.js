import { useNavigation } from '@react-navigation/native';

import { useApp } from '../../app/useApp';
import { useOpenHelp } from '../../navigation/useOpenHelp';
import { useShowMap } from '../../navigation/useShowMap';
import { useIsOnline } from '../../network/useIsOnline';
import { useOpenWebPage } from '../../network/useOpenWebPage';
import { APP_TARGETS } from '../appTargets';
import { parseHelpLink } from '../helpArticles';

/** Returns `resolveLink(href)`, which gives `{ isWeb, isDisabled, open }` for an article's link. */
export function useHelpLinks() {
  const app = useApp();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openHelp = useOpenHelp();
  const openWebPage = useOpenWebPage();
  const showMap = useShowMap();

  function openAppTarget({ isOnMap, route, open }) {
    if (isOnMap) showMap();
    if (route) navigation.navigate(...route);
    open?.(app);
  }

  return (href) => {
    const { scheme, target } = parseHelpLink(href);
    if (scheme === 'help') return { open: () => openHelp(target) };
    if (scheme === 'app') return { open: () => openAppTarget(APP_TARGETS[target]) };
    return { isWeb: true, isDisabled: !isOnline, open: () => openWebPage(href) };
  };
}
