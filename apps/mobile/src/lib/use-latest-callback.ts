import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler that keeps its identity, for a memoised child. */
export function useLatestCallback<Argument>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current(argument), []);
}
