import { useEffect, useState } from 'react';

import { createApp, startApp } from './createApp';

/** Creates and starts the app's modules. Returns `{ app, hasFailed, retryStart }`. */
export function useStartedApp(services) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ app: null, hasFailed: false });

  useEffect(() => {
    let isMounted = true;
    let stopApp;
    createApp(services).then(
      (app) => {
        if (!isMounted) return;
        stopApp = startApp(app);
        setResult({ app, hasFailed: false });
      },
      (error) => {
        console.warn(`createApp failed: ${error.message}`);
        setResult({ app: null, hasFailed: true });
      },
    );
    return () => {
      isMounted = false;
      stopApp?.();
    };
  }, [services, attemptCount]);

  return { ...result, retryStart: () => setAttemptCount(attemptCount + 1) };
}
