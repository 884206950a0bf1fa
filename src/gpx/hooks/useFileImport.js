import { useEffect, useRef, useState } from 'react';

import { useApp } from '../../app/useApp';
import { prepareImport } from '../services/importItems';

const IDLE_STATE = { status: 'idle' };

/**
 * Picks and reads a file. `state.status` is 'idle', 'reading' (with `progress`), 'failed' (with
 * `errorCode`) or 'ready' (with `preview`); all but the first have `fileName`.
 */
export function useFileImport() {
  const app = useApp();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function chooseFile() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let fileName = null;
    const updateState = (fields) => !signal.aborted && setState({ fileName, ...fields });
    try {
      const document = await app.services.device.pickDocument();
      if (!document) return;
      fileName = document.name;
      const onProgress = (progress) => updateState({ status: 'reading', progress });
      onProgress(0);
      const preview = await prepareImport(app, document, { signal, onProgress });
      updateState({ status: 'ready', preview });
    } catch (error) {
      updateState({ status: 'failed', errorCode: error.code });
    }
  }

  function cancelImport() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { state, chooseFile, cancelImport };
}
