import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import MapNotice from '../../map/components/MapNotice';
import { useIsOnline } from '../../network/useIsOnline';
import { chooseDataNotice } from '../services/chooseDataNotice';

/**
 * Says when the map shows less access land, or less of another layer, than there is.
 * `isWarningOnly` omits the notices about loading, simplification and other layers.
 */
export default function LayerDataNotice({ isWarningOnly }) {
  const { layers } = useApp();
  const isOnline = useIsOnline();
  const hasFault = useStore(layers.store, (state) => state.fileStoreFault !== null);
  const notice = chooseDataNotice(useStore(layers.viewStatusStore), useStore(layers.preferences));
  if (!notice || (isWarningOnly && notice.tone !== 'warning')) return null;

  const { action, ...noticeProps } = notice;
  const actionProps = {
    show: { actionLabel: 'Show', onPress: layers.showAllAccessLand },
    // During a fault the offline banner offers the same retry.
    retry: isOnline && !hasFault && { actionLabel: 'Retry', onPress: layers.synchronize },
  };
  return <MapNotice {...noticeProps} {...actionProps[action]} />;
}
