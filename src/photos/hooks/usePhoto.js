import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';

/**
 * Loads the photo at `url`, again whenever connectivity changes. `status` is loading, loaded,
 * offline or failed. Callers key their component by `url`.
 */
export function usePhoto(url) {
  const { photos } = useApp();
  const isOnline = useIsOnline();
  const [photo, setPhoto] = useState({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    photos.loadPhoto(url).then((result) => isCurrent && setPhoto(result));
    return () => {
      isCurrent = false;
    };
  }, [photos, url, isOnline, attemptCount]);

  return {
    ...photo,
    retryLoad() {
      setPhoto({ status: 'loading' });
      setAttemptCount(attemptCount + 1);
    },
    handleDecodeError() {
      setPhoto({ status: 'failed' });
      photos.discardPhoto(url).catch((error) => console.warn(error.message));
    },
  };
}
