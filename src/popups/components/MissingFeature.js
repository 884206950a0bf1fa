import { useIsOnline } from '../../network/useIsOnline';
import HelpLink from '../../ui/HelpLink';
import LoadingState from '../../ui/LoadingState';
import Notice from '../../ui/Notice';
import { useDetailRequest } from '../hooks/useDetailRequest';

const NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Not on this phone.',
    message: 'These details will load when you have a connection.',
  },
  unavailable: {
    title: 'Details aren’t available.',
    message: 'They didn’t download, or this place is no longer in the data. Try again later.',
  },
  failed: {
    tone: 'danger',
    title: 'Details couldn’t be read.',
    message: 'Close this and try again.',
  },
};

/** The pop-up's body while its feature is loading, is not stored or could not be read. */
export default function MissingFeature({ layerId, status, coordinates }) {
  const isOnline = useIsOnline();
  const isFetching = useDetailRequest(layerId, status === 'loaded' ? coordinates : null);
  if (status === 'loading' || isFetching) return <LoadingState message="Loading details…" />;
  if (status === 'failed') return <Notice {...NOTICES.failed} />;
  return (
    <>
      <Notice {...(isOnline ? NOTICES.unavailable : NOTICES.offline)} />
      <HelpLink articleId="download-a-region" label="Using maps without signal" />
    </>
  );
}
