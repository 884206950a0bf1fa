import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';

const LOADING = { status: 'loading', value: null };

/**
 * Runs the memoised `runQuery(layers)`, again whenever stored layer data changes, and returns
 * `{ status, value }`; `status` is loading, loaded or failed. The previous result stays until the
 * next one arrives. A `runQuery` of `null` runs nothing.
 */
export function useLayerQuery(runQuery) {
  const { layers } = useApp();
  const dataRevision = useStore(layers.store, (state) => (runQuery ? state.dataRevision : null));
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    if (!runQuery) return undefined;
    let isCurrent = true;
    runQuery(layers).then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      () => isCurrent && setResult({ status: 'failed', value: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [layers, runQuery, dataRevision]);

  return runQuery ? result : LOADING;
}
