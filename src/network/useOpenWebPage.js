import { useCallback } from 'react';

import { useApp } from '../app/useApp';

/** Returns `openWebPage(url)`, which shows a toast when the phone has no browser to open. */
export function useOpenWebPage() {
  const { services, toast } = useApp();
  return useCallback(
    async (url) => {
      try {
        await services.device.openWebPage(url);
      } catch {
        toast.show('That page couldn’t be opened.');
      }
    },
    [services, toast],
  );
}
