import { useEffect, useState } from 'react';

/**
 * Returns the latest result of `loadValue`, which must be memoised, or `null` before the first.
 * The previous result stays while a new one loads or fails. `delayMs` debounces the calls.
 */
export function useAsyncValue(loadValue, delayMs = 0) {
  const [value, setValue] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      try {
        const result = await loadValue();
        if (isCurrent) setValue(result);
      } catch (error) {
        console.warn(`Loading a value for the regions screens failed: ${error.message}`);
      }
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [loadValue, delayMs]);
  return value;
}
